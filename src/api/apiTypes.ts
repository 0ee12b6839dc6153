import type { components } from './schema.gen';

export type ApiSchemas = components['schemas'];

export type Account = ApiSchemas['Account'];
export type AuthResponse = ApiSchemas['AuthResponse'];
export type Entitlement = ApiSchemas['Entitlement'];
