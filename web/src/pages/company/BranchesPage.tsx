import type {
  BranchChange,
  Names,
  OfficeBranch,
  OfficeBrand,
  OfficeDirectory,
} from '@owner-dashboard/shared';
import { Chip, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DataTable } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/form/FormDialog';
import { DateInput, NameInputs, SelectInput } from '../../components/form/inputs';
import { Loaded } from '../../components/Loaded';
import { Page, Section } from '../../components/Section';
import { Time } from '../../components/Time';
import { UserText } from '../../components/UserText';
import { useCompany } from '../../context/CompanyContext';
import { useResource } from '../../hooks/server';
import { api, post } from '../../services/api';
import { dateText } from '../../services/format';

const namesOf = (named?: Names): Names => ({ name: named?.name ?? '', nameAr: named?.nameAr ?? '' });

function BrandDialog({ brand }: { brand?: OfficeBrand }): ReactElement {
  const send = (names: Names): Promise<unknown> =>
    brand ? api.patch(`/brands/${brand.id}`, names) : post('/brands', names);
  return (
    <FormDialog title={brand ? 'Rename this brand' : 'Add a brand'} initial={namesOf(brand)} send={send}>
      <NameInputs />
    </FormDialog>
  );
}

function BranchActions({ branch, brands }: { branch: OfficeBranch; brands: OfficeBrand[] }): ReactElement {
  const { today } = useCompany();
  const send = (change: BranchChange): Promise<unknown> => api.patch(`/branches/${branch.id}`, change);
  const edit = (
    <FormDialog
      title="Edit this branch"
      initial={{ ...namesOf(branch), brandId: branch.brandId }}
      send={send}
    >
      <NameInputs />
      <SelectInput
        name="brandId"
        label="Brand"
        choices={brands.map(({ id, name }) => [id, name])}
        hint="A branch takes all its past sales with it to another brand."
      />
    </FormDialog>
  );
  const close = (
    <FormDialog
      title="Mark this branch closed?"
      submitLabel="Mark closed"
      color="error"
      initial={{ closedFrom: today }}
      send={send}
    >
      <Typography>
        For a branch that has shut for good. <UserText>{branch.name}</UserText> keeps its sales and is no
        longer flagged as silent. Periods that it traded in are not compared with those after it closed.
      </Typography>
      <DateInput name="closedFrom" label="First day closed" />
    </FormDialog>
  );
  return (
    <>
      <DialogButton dialog={edit}>Edit</DialogButton>
      {branch.closedFrom ? (
        <ConfirmButton
          label="Reopen"
          question="Reopen this branch?"
          color="primary"
          send={() => send({ closedFrom: null })}
        >
          <UserText>{branch.name}</UserText> will be expected to sell again.
        </ConfirmButton>
      ) : (
        <DialogButton color="error" dialog={close}>
          Mark closed
        </DialogButton>
      )}
    </>
  );
}

export function BranchesPage(): ReactElement {
  const query = useResource<OfficeDirectory>('/branches');
  return (
    <Page
      title="Brands and branches"
      intro="A branch appears with its first record. Rename or move it freely: the till’s own name for it keeps working."
      action={
        <DialogButton variant="contained" dialog={<BrandDialog />}>
          Add brand
        </DialogButton>
      }
    >
      <Loaded query={query}>
        {({ brands, branches }) => (
          <>
            <Section title="Branches">
              <DataTable
                label="Branches"
                rows={branches}
                columns={{
                  Name: (branch) => branch.name,
                  'Arabic name': (branch) => branch.nameAr,
                  Brand: (branch) => brands.find(({ id }) => id === branch.brandId)?.name,
                  'Last sale': (branch) => <Time at={branch.lastSaleAt} />,
                  Status: ({ closedFrom }) =>
                    closedFrom ? (
                      <Chip label={`Closed from ${dateText(closedFrom)}`} />
                    ) : (
                      <Chip color="success" label="Open" />
                    ),
                }}
                actions={(branch) => <BranchActions branch={branch} brands={brands} />}
                empty="No branches yet. Import a till export, or connect the restaurant system."
              />
            </Section>
            <Section title="Brands">
              <DataTable
                label="Brands"
                rows={brands}
                columns={{
                  Name: (brand) => brand.name,
                  'Arabic name': (brand) => brand.nameAr,
                  Branches: (brand) => branches.filter(({ brandId }) => brandId === brand.id).length,
                }}
                actions={(brand) => (
                  <DialogButton dialog={<BrandDialog brand={brand} />}>Rename</DialogButton>
                )}
                empty="No brands yet. They come with your sales, or you can add one."
              />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
