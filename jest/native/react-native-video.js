const { createElement } = require("react");

module.exports = { __esModule: true, default: (props) => createElement("Video", props) };
