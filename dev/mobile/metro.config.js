module.exports = require("@twotide/mobile/metro.config");
