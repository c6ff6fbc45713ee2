// Replaces global.css, whose compiled styles jest-setup.ts injects.
module.exports = {};
