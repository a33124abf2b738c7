import { config } from 'zod';

// The page's content security policy forbids eval, which zod tries as soon as a schema is built.
config({ jitless: true });
