import type { components } from './schema.generated';

/** The request and response bodies of the API, by schema name. */
export type ApiSchemas = components['schemas'];

export type User = ApiSchemas['User'];
export type Session = Pick<ApiSchemas['Session'], 'token' | 'user'>;
