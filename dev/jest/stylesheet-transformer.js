// Metro compiles the Tailwind stylesheet. Screen tests assert roles and text, not styles.
module.exports = { process: () => ({ code: '' }) };
