exports.setStringAsync = jest.fn(async () => true);
