const { API_HOST = '127.0.0.1', API_PORT = '8000' } = process.env;

module.exports = `http://${API_HOST}:${API_PORT}`;
