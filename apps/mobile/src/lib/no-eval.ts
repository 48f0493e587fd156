import { config } from 'zod';

// The website's content security policy forbids eval, which zod would try as soon as the first schema is made.
config({ jitless: true });
