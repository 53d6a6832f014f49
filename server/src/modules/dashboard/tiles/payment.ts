import { defineText } from '@owner-dashboard/shared';
import { leadingShareTile } from './leading-share';

export const paymentTile = leadingShareTile(
  'payment',
  defineText(
    () => ({ title: 'Payment', rows: 'By payment method', lacking: 'Sales name no method' }),
    () => ({ title: 'الدفع', rows: 'حسب طريقة الدفع', lacking: 'المبيعات بلا طريقة دفع' }),
  ),
);
