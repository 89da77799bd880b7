// Column modifiers for migrations: `.addColumn('patientId', 'text', userReference)`.

export const primary = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const userReference = (column) => column.notNull().references('users.id');
