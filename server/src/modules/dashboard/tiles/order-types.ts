import { defineText } from '@owner-dashboard/shared';
import { leadingShareTile } from './leading-share';

export const orderTypesTile = leadingShareTile(
  'orderType',
  defineText(
    () => ({ title: 'Order types', rows: 'By order type', lacking: 'Sales name no type' }),
    () => ({ title: 'أنواع الطلبات', rows: 'حسب نوع الطلب', lacking: 'المبيعات بلا نوع طلب' }),
  ),
);
