import { costShareTile } from './cost-share';

export const payrollTile = costShareTile('payroll', 'amount');
