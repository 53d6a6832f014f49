export const COMPANY_LIMITS = { nameLength: 200, logoBytes: 150_000, specialDays: 366 } as const;

/** `GET /company`. `PUT /company/time-zone {timeZone}` is a 204, or a 409 once there are sales. */
export interface OfficeCompany {
  name: string;
  /** A PNG or JPEG `data:` URI. */
  logo: string | null;
  timeZone: string;
  hasSales: boolean;
  /** The server's clock. */
  now: string;
}

/** The body of `PATCH /company`, which is a 204. */
export type CompanyChange = Partial<Pick<OfficeCompany, 'name' | 'logo'>>;

/** The body of `POST /brands`, which answers `{id}`. `PATCH /brands/{id}` takes either field, and is a 204. */
export interface Names {
  name: string;
  nameAr?: string | null;
}

export interface OfficeBrand extends Required<Names> {
  id: string;
}

export interface OfficeBranch extends Required<Names> {
  id: string;
  brandId: string;
  /** `YYYY-MM-DD`, the first day on which it is closed for good. */
  closedFrom: string | null;
  lastSaleAt: string | null;
}

/** The body of `PATCH /branches/{id}`, which is a 204, or a 409 when its brand has a branch of that name. */
export type BranchChange = Partial<Omit<OfficeBranch, 'id' | 'lastSaleAt'>>;

/** `GET /branches`, with every brand, whether it has branches or not. */
export interface OfficeDirectory {
  brands: OfficeBrand[];
  branches: OfficeBranch[];
}

/**
 * The body of `POST /special-days`, which answers `{id}`, and of `PUT /special-days/{id}`, which is a 204
 * like `DELETE /special-days/{id}`. Both dates are `YYYY-MM-DD` and are included.
 */
export interface SpecialDaysInput extends Names {
  from: string;
  to: string;
}

export interface SpecialDays extends Required<SpecialDaysInput> {
  id: string;
}

/** `GET /special-days`, latest first. */
export interface SpecialDaysList {
  specialDays: SpecialDays[];
}
