// Apart from `start`, which would otherwise run again whenever a route file is added.
export const routes = require.context('./app', true, /\.tsx$/);
