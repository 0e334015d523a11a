import { hash } from 'node:crypto';

/** A named statement, which PostgreSQL parses and plans once for each connection. */
export interface PreparedStatement {
  name: string;
  text: string;
}

export function prepareStatement(text: string): PreparedStatement {
  return { name: hash('sha1', text), text };
}
