import { parseArgs } from 'node:util';

import type { ColorScheme } from '@kavua/common/design-tokens';
import { languages, type Language } from '@kavua/common/language';

import { scenesByFlow } from '../scenes';
import { defaultDevices, devices, type DeviceName } from './devices';
import type { Scene } from './scene';

/** One run of a scene. It yields a file per color scheme, because the theme changes without a restart. */
export interface Shot {
  /** The files' path under the output directory, without the color scheme and the extension. */
  name: string;
  scene: Scene;
  device: DeviceName;
  language: Language;
  colorSchemes: ColorScheme[];
}

function parseList<Value extends string>(option: string, allValues: readonly Value[]): Value[] {
  if (option === 'all') return [...allValues];
  return option.split(',').map((text) => {
    const value = allValues.find((candidate) => candidate === text);
    if (!value) throw new Error(`unknown value "${text}": expected all, ${allValues.join(', ')}`);
    return value;
  });
}

/**
 * Lists the shots that the command line selects, as one batch per device and language. A filter is
 * a prefix of a shot's name.
 */
export function listShotBatches(): Shot[][] {
  const { values, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: {
      device: { type: 'string' },
      language: { type: 'string' },
      scheme: { type: 'string' },
    },
  });
  const hasFilter = filters.length > 0;
  const deviceNames = parseList(
    values.device ?? (hasFilter ? 'phone' : 'all'),
    Object.keys(devices) as DeviceName[],
  );
  const colorSchemes = parseList(values.scheme ?? (hasFilter ? 'light' : 'all'), ['light', 'dark']);
  const variants = deviceNames.flatMap((device) =>
    parseList(values.language ?? 'all', languages).map((language) => ({ device, language })),
  );

  const namedScenes = Object.entries(scenesByFlow).flatMap(([flow, scenes]) =>
    scenes.map((scene) => ({ path: `${flow}/${scene.name}`, scene })),
  );

  return variants
    .map((variant) =>
      namedScenes
        .filter(({ scene }) => (scene.devices ?? defaultDevices).includes(variant.device))
        .map(({ path, scene }) => ({
          ...variant,
          scene,
          colorSchemes,
          name: [path, ...Object.values(variant)].join('.'),
        }))
        .filter(({ name }) => !hasFilter || filters.some((filter) => name.startsWith(filter))),
    )
    .filter((batch) => batch.length > 0);
}
