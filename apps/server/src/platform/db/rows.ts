type RowBuilder = (values: readonly unknown[]) => Record<string, unknown>;

/**
 * Makes a row from its values. The function is generated, as Fastify's serializers are: V8 fills in a literal
 * many times faster than it adds properties by name. The names are our own SQL's, and are quoted.
 */
export function rowBuilder(names: readonly string[]): RowBuilder {
  const properties = names.map((name, index) => `${JSON.stringify(name)}: values[${index}]`);
  return new Function('values', `return { ${properties.join()} }`) as RowBuilder;
}
