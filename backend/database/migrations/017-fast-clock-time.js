// The time that a fast phone clock sent, where the server's now was recorded instead.
export const up = ({ schema }) =>
  schema.alterTable('vitals').addColumn('fastClockTime', 'text').execute();
