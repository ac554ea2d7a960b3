/** The values that differ from those a form started with. Sending only these leaves another admin's changes alone. */
export const changedValues = <Values extends object>(initial: Values, values: Values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Values]),
    ),
  ) as Partial<Values>;

export const linesOf = (typed: string): string[] => typed.split('\n').filter((line) => line.trim());
