const mayImport = {
  'packages/domain': [],
  'packages/art': [],
  'packages/planner': ['packages/domain'],
  'packages/contract': ['packages/domain'],
  'apps/server': ['packages/domain', 'packages/planner', 'packages/contract'],
  'apps/mobile': ['packages/domain', 'packages/planner', 'packages/contract'],
};

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      // A lazily loaded screen may refer back to what loads it.
      to: { circular: true, viaOnly: { dependencyTypesNot: ['dynamic-import'] } },
    },
    ...Object.entries(mayImport).map(([part, allowed]) => ({
      name: `imports-of-${part}`,
      severity: 'error',
      from: { path: `^${part}/` },
      to: { path: '^(packages|apps)/', pathNot: `^(${[part, ...allowed].join('|')})/` },
    })),
    {
      name: 'no-node-in-shared-code',
      severity: 'error',
      from: { path: '^packages/(domain|planner|contract)/' },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: {
    exclude: 'node_modules|\\.test\\.tsx?$|/testing/',
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
