// The web export takes a relative base, so that it runs from any folder. Phone builds and the dev server must not.
module.exports = ({ config }) => (process.env.WEB_EXPORT ? { ...config, experiments: { baseUrl: '.' } } : config);
