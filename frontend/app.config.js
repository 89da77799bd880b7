// Only the web build lives under a path; phone bundles must not carry it.
module.exports = ({ config }) => ({
  ...config,
  experiments: { baseUrl: process.env.WEB_BASE_URL },
});
