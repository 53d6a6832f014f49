export interface Brand {
  id: string;
  name: string;
  branchIds: string[];
}

export interface Branch {
  id: string;
  name: string;
  brandId: string;
  sellingToday: boolean;
  needsLook: boolean;
  closed: boolean;
}

/** `GET /company` */
export interface Company {
  name: string;
  /** A PNG or JPEG `data:` URI. */
  logo: string | null;
  brands: Brand[];
  branches: Branch[];
  /** Minutes ahead of UTC, now. */
  utcOffset: number;
}
