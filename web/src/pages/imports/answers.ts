import { IMPORT_FIELDS, type ImportField, type ImportOptions } from '@owner-dashboard/shared';

export const FIELD_LABELS: Record<ImportField, string> = {
  id: 'Receipt number',
  till: 'Till',
  branch: 'Branch',
  brand: 'Brand',
  date: 'Date',
  time: 'Time',
  amount: 'Amount, as it stands',
  total: 'Total, with tax and tips',
  tax: 'Tax',
  tip: 'Tip',
  discount: 'Discount',
  quantity: 'Quantity',
  price: 'Unit price',
  item: 'Item',
  payment: 'Payment method',
  orderType: 'Order type',
  deliveryApp: 'Delivery app',
  commission: 'Commission',
  loyalty: 'Loyalty card',
  type: 'Sale or refund',
  status: 'Status',
  voided: 'Voided',
};

/** What Head Office has said about a file, as its form holds it. An empty answer is left to the importer. */
export interface Answers {
  branch: string;
  brand: string;
  dateOrder: NonNullable<ImportOptions['dateOrder']> | '';
  decimal: NonNullable<ImportOptions['decimal']> | '';
  replace: boolean;
  columns: Record<string, string>;
}

export const NO_ANSWERS: Answers = {
  branch: '',
  brand: '',
  dateOrder: '',
  decimal: '',
  replace: false,
  columns: Object.fromEntries(IMPORT_FIELDS.map((field) => [field, ''])),
};

/** The mark tells "no such column", whose header is empty, from no answer. */
export const columnAnswer = (header: string): string => `=${header}`;

export function toOptions({ branch, brand, dateOrder, decimal, replace, columns }: Answers): ImportOptions {
  const chosen = Object.entries(columns).filter(([, answer]) => answer);
  return {
    branch: branch.trim() || undefined,
    brand: brand.trim() || undefined,
    dateOrder: dateOrder || undefined,
    decimal: decimal || undefined,
    replace,
    columns: Object.fromEntries(chosen.map(([field, answer]) => [field, answer.slice(1)])),
  };
}
