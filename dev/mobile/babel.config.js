module.exports = require("@twotide/mobile/babel.config");
