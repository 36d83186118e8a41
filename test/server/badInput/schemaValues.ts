import fc from 'fast-check';
import { z } from 'zod';

import { ODD_DAYS, ODD_INSTANTS, oddTextArbitrary, oddValueArbitrary } from './oddValues';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Values that name real records, or pass checks that a JSON Schema cannot express, by field. */
export type KnownValues = Record<string, fc.Arbitrary<unknown>>;

const VALUES_BY_FORMAT: KnownValues = {
  uuid: fc.uuid(),
  date: fc.constantFrom('2027-01-12', ...ODD_DAYS),
  'date-time': fc.constantFrom('2027-01-12T18:30:00Z', ...ODD_INSTANTS),
  uri: fc.constantFrom('https://example.org/', 'https://例え.example/%zz?a="b"'),
};

/** Values that mostly pass `schema`, so that they reach the handler. */
export function createPlausibleArbitrary(schema: z.ZodType, knownValues: KnownValues) {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return buildArbitrary(jsonSchema, '', knownValues);
}

/** A third of the objects have one part, at any depth, replaced by an odd value. */
export function corruptSometimes(arbitrary: fc.Arbitrary<unknown>) {
  const corrupted = fc
    .tuple(arbitrary, fc.array(fc.nat(), { minLength: 1, maxLength: 5 }), oddValueArbitrary)
    .map(([value, path, oddValue]) =>
      Object.keys(value).length > 0 ? replacePart(value, path, oddValue) : value,
    );
  return fc.oneof({ weight: 2, arbitrary }, corrupted);
}

function replacePart(value: unknown, [index, ...path]: number[], replacement: unknown): unknown {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (index === undefined || keys.length === 0) {
    return replacement;
  }
  const key = keys[index % keys.length];
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replacePart(value[key], path, replacement) });
}

function buildArbitrary(
  schema: JsonSchema,
  field: string,
  knownValues: KnownValues,
): fc.Arbitrary<unknown> {
  const buildChild = (child: JsonSchema, name = field) => buildArbitrary(child, name, knownValues);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return fc.oneof(...alternatives.map((alternative) => buildChild(alternative)));
  }
  if ('const' in schema) {
    return fc.constant(schema.const);
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      const shape = Object.fromEntries(
        fields.map(([name, child]) => [name, buildChild(child, name)]),
      );
      return fc.record(shape, { requiredKeys: schema.required ?? [], noNullPrototype: true });
    }
    case 'array':
      return fc.array(buildChild(schema.items ?? {}), { minLength: schema.minItems, maxLength: 2 });
    case 'integer':
    case 'number':
      return knownValues[field] ?? fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 1);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return (
        knownValues[field] ??
        VALUES_BY_FORMAT[schema.format] ??
        fc.oneof(fc.constant('A quiet morning'), oddTextArbitrary)
      );
  }
}
