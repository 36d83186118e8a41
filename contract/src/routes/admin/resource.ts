import { z } from 'zod';

import {
  createListSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from '../../fields';
import {
  type AdminListOptions,
  type AdminListRoute,
  defineAdminList,
  type StaffAccess,
} from './list';

const versionSchema = z.int32().min(0);

/** The fields of every record that the console edits. */
export const adminRecordSchema = z.object({
  id: idSchema,
  /** Increases with each update. */
  version: versionSchema,
  updatedAt: instantSchema,
});
export type AdminRecord = z.infer<typeof adminRecordSchema>;

/** A reference that prevents the deletion of a record. */
const usageSchema = z.object({
  label: z.string(),
  /** The console page on which the reference can be removed. */
  path: z.string(),
});
export type Usage = z.infer<typeof usageSchema>;
const usageListSchema = createListSchema(usageSchema);

interface ItemRoute<Method, Response> {
  method: Method;
  path: string;
  summary: string;
  access: StaffAccess;
  params: typeof idParamsSchema;
  response: Response;
}

type Patch<Fields> = Partial<Fields> & { version?: number };
type PatchSchema<Input extends z.ZodObject> = z.ZodType<
  Patch<z.output<Input>>,
  Patch<z.input<Input>>
>;

export interface AdminResourceRoutes<
  Item extends z.ZodType,
  Input extends z.ZodObject,
  Filters extends z.ZodRawShape,
  SortField extends string,
> {
  list: AdminListRoute<Item, Filters, SortField>;
  get: ItemRoute<'GET', Item>;
  create: Omit<ItemRoute<'POST', Item>, 'params'> & { body: Input };
  update: ItemRoute<'PATCH', Item> & { body: PatchSchema<Input> };
  listUsages: ItemRoute<'GET', typeof usageListSchema>;
  remove: ItemRoute<'DELETE', typeof emptyResponseSchema>;
}

/** Makes each field optional. Unlike `partial()`, it applies no default to an absent field. */
export function createPatchSchema<Input extends z.ZodObject>(input: Input): PatchSchema<Input> {
  const fields = Object.entries<z.core.$ZodType>(input.shape).map(
    ([name, field]) =>
      [name, z.optional(field instanceof z.ZodDefault ? field.unwrap() : field)] as const,
  );
  const schema: z.ZodType = z.object({
    ...Object.fromEntries(fields),
    version: versionSchema.optional(),
  });
  return schema as PatchSchema<Input>;
}

/** Defines the routes that list, read, create, update and delete one kind of record. */
export function defineAdminResource<
  Item extends z.ZodType<AdminRecord>,
  Input extends z.ZodObject,
  Filters extends z.ZodRawShape,
  const SortField extends string,
>(
  options: AdminListOptions<Item, Filters, SortField> & { noun: string; input: Input },
): AdminResourceRoutes<Item, Input, Filters, SortField> {
  const { noun, access, record, input } = options;
  const list = defineAdminList(options);
  const item = { path: `${list.path}/:id`, access, params: idParamsSchema, response: record };
  return {
    list,
    get: { ...item, method: 'GET', summary: `Read one ${noun}` },
    create: {
      method: 'POST',
      path: list.path,
      summary: `Create one ${noun}`,
      access,
      body: input,
      response: record,
    },
    update: {
      ...item,
      method: 'PATCH',
      summary: `Change the sent fields of one ${noun}. A stale \`version\` is refused`,
      body: createPatchSchema(input),
    },
    listUsages: {
      ...item,
      method: 'GET',
      path: `${item.path}/usages`,
      summary: `List the references that prevent deleting one ${noun}`,
      response: usageListSchema,
    },
    remove: {
      ...item,
      method: 'DELETE',
      summary: `Delete one ${noun} that is not in use`,
      response: emptyResponseSchema,
    },
  };
}
