// Preloaded into the Firebase CLI. With --inspect-functions it sends a function's name over IPC
// and then the request over HTTP. On a reused connection the request can overtake the name, and
// the previous function receives it. A new connection is always read after the name.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
