import {format} from 'node:util';

// React and the libraries catch what a console method throws, so messages are checked afterwards.
const messages = [];

for (const method of ['error', 'warn']) {
  console[method] = (...args) => messages.push(`console.${method}: ${format(...args)}`);
}

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.splice(0).join('\n\n')}`);
  }
});
