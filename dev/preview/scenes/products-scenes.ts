import type { Scene, SceneContext } from '../screenshots/scene';

const route = { name: 'Products' } as const;

function showPackages({ tap, t }: SceneContext): Promise<void> {
  return tap(t('products.package.tab'));
}

async function openPackage(context: SceneContext): Promise<void> {
  await showPackages(context);
  await context.tap('₪400');
}

export const productsScenes: Scene[] = [
  { name: 'list', route },
  { name: 'empty', login: 'emptyBusiness', route },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests('/products') },
  { name: 'error', route, prepare: ({ failRequests }) => failRequests('/products') },
  { name: 'offline', route, steps: ({ goOffline }) => goOffline() },
  {
    name: 'invalid-product',
    route,
    steps: async ({ tap, t }) => {
      await tap(t('products.product.add'));
      await tap(t('common.save'));
    },
  },
  { name: 'packages', route, steps: showPackages },
  { name: 'no-packages', login: 'emptyBusiness', route, steps: showPackages },
  { name: 'edit-package', route, steps: openPackage },
  {
    name: 'delete-package',
    route,
    steps: async (context) => {
      await openPackage(context);
      await context.tap(context.t('products.package.delete'));
    },
  },
];
