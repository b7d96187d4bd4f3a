import type { products as en } from '../en/products';
import type { Translation } from '../translation';

export const products: Translation<typeof en> = {};
