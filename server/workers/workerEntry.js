// JavaScript, because a worker thread does not inherit the main thread's TypeScript loader.
require('tsx/cjs');

const { DomainError } = require('../../domain/errors');
const { installTimeZoneRules } = require('../timeZoneRules');

installTimeZoneRules();

module.exports = async function runTask({ modulePath, exportName, input, startPort }) {
  const run = require(modulePath)[exportName];
  startPort.postMessage('started');
  try {
    return { output: await run(input) };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    // An error that crosses threads loses its class and its own properties.
    return { refusal: { status: error.status, ...error.toDetails() } };
  }
};
