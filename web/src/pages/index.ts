import Business from '@mui/icons-material/BusinessOutlined';
import Checklist from '@mui/icons-material/ChecklistOutlined';
import Event from '@mui/icons-material/EventOutlined';
import GridView from '@mui/icons-material/GridViewOutlined';
import Inbox from '@mui/icons-material/InboxOutlined';
import Key from '@mui/icons-material/KeyOutlined';
import People from '@mui/icons-material/PeopleOutlined';
import ReceiptLong from '@mui/icons-material/ReceiptLongOutlined';
import Shield from '@mui/icons-material/ShieldOutlined';
import Smartphone from '@mui/icons-material/SmartphoneOutlined';
import Storefront from '@mui/icons-material/StorefrontOutlined';
import ThumbDown from '@mui/icons-material/ThumbDownOutlined';
import UploadFile from '@mui/icons-material/UploadFileOutlined';
import { BranchesPage } from './company/BranchesPage';
import { CompanyPage } from './company/CompanyPage';
import { SpecialDaysPage } from './company/SpecialDaysPage';
import { CostsPage } from './CostsPage';
import { FirstStepsPage } from './FirstStepsPage';
import { ImportsPage } from './imports/ImportsPage';
import { InboxPage } from './inbox/InboxPage';
import { KeysPage } from './KeysPage';
import { OwnersPage } from './owners/OwnersPage';
import { PhonesPage } from './owners/PhonesPage';
import { SecurityLogPage } from './owners/SecurityLogPage';
import { TilesPage } from './tiles/TilesPage';
import { WrongAnswersPage } from './WrongAnswersPage';

/** Every page: the routes and the sidebar are both made from this. */
export const MENU = [
  {
    heading: 'On the phone',
    pages: [
      { path: '/inbox', label: 'Inbox', Icon: Inbox, Page: InboxPage },
      { path: '/tiles', label: 'Tiles', Icon: GridView, Page: TilesPage },
      { path: '/wrong-answers', label: 'Wrong answers', Icon: ThumbDown, Page: WrongAnswersPage },
    ],
  },
  {
    heading: 'Records',
    pages: [
      { path: '/imports', label: 'Till exports', Icon: UploadFile, Page: ImportsPage },
      { path: '/keys', label: 'Integration keys', Icon: Key, Page: KeysPage },
      { path: '/costs', label: 'Costs', Icon: ReceiptLong, Page: CostsPage },
    ],
  },
  {
    heading: 'Access',
    pages: [
      { path: '/owners', label: 'Owners', Icon: People, Page: OwnersPage },
      { path: '/phones', label: 'Phones', Icon: Smartphone, Page: PhonesPage },
      { path: '/security-log', label: 'Security log', Icon: Shield, Page: SecurityLogPage },
    ],
  },
  {
    heading: 'Settings',
    pages: [
      { path: '/branches', label: 'Brands and branches', Icon: Storefront, Page: BranchesPage },
      { path: '/special-days', label: 'Special days', Icon: Event, Page: SpecialDaysPage },
      { path: '/company', label: 'Company', Icon: Business, Page: CompanyPage },
      { path: '/first-steps', label: 'First steps', Icon: Checklist, Page: FirstStepsPage },
    ],
  },
];
