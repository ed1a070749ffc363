const serverUrl = require('./server-url');

/** Does for Metro and Jest what `define` does in vite.config.mjs. */
function inlineServerUrl({ types }) {
  return {
    visitor: {
      ReferencedIdentifier(path) {
        if (path.node.name === '__DEV_SERVER_URL__')
          path.replaceWith(types.stringLiteral(serverUrl));
      },
    },
  };
}

module.exports = { plugins: [inlineServerUrl] };
