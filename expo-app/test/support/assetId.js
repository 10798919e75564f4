// Metro resolves an asset import to a numeric id.
module.exports = 1;
