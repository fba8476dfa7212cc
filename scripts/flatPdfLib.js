// Metro puts a getter at each of pdf-lib's three levels of re-export, and the engine's loops name
// its classes for every object. metro.config.js gives the app this plain copy of the exports.
module.exports = { ...require("@cantoo/pdf-lib") };
