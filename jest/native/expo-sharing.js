exports.shareAsync = jest.fn(async () => {});
