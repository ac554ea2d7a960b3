import { dirname, relative, resolve, sep } from 'node:path';

const root = resolve(import.meta.dirname, '../apps/server/src/features');

/** The server's features, lowest first. Each imports only from those before it, so none can form a circle. */
const layers = [
  'school',
  'messages',
  'notices',
  'students',
  'links',
  'users',
  'news',
  'logbooks',
  'profile/academic',
  'profile/attendance',
  'profile/recitation',
  'profile/permits',
  'profile/health',
  'profile/activities',
  'profile/reports',
  'profile',
  'money',
  'admission',
  'donations',
  'islamic',
];

const inFeatures = (path) => relative(root, path).replaceAll(sep, '/');
const layerOf = (path) => layers.findIndex((layer) => `${inFeatures(path)}/`.startsWith(`${layer}/`));

export const featureImports = {
  create({ filename, report }) {
    const own = layerOf(filename);
    if (own < 0)
      return {
        Program: (node) => report({ node, message: 'Give this feature its place among the layers.' }),
      };

    function check(node) {
      if (!node.source?.value.startsWith?.('.')) return;
      const target = resolve(dirname(filename), node.source.value);
      const other = layerOf(target);
      if (other === own || inFeatures(target).startsWith('..')) return;
      const names = node.specifiers?.map(({ imported }) => imported?.name) ?? [];
      if (other < 0 || other > own)
        report({ node, message: `${layers[own]} may import only from the features before it.` });
      else if ([target, ...names].some((name) => /handlers$/i.test(name)))
        report({ node, message: "No feature imports another's handlers." });
    }
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      'ExportNamedDeclaration, ExportAllDeclaration': check,
    };
  },
};
