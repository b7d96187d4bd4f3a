import type { Scene, SceneContext } from '../screenshots/scene';

const route = { name: 'Products' } as const;

function showPackages({ tap, t }: SceneContext): Promise<void> {
  return tap(t('products.package.tab'));
}

export const productsScenes: Scene[] = [
  { name: 'list', route },
  { name: 'empty', login: 'emptyBusiness', route },
  { name: 'packages', route, steps: showPackages },
  {
    name: 'invalid-product',
    route,
    steps: async ({ tap, t }) => {
      await tap(t('products.product.add'));
      await tap(t('common.save'));
    },
  },
  {
    name: 'edit-package',
    route,
    steps: async (context) => {
      await showPackages(context);
      await context.tap('₪400');
    },
  },
];
