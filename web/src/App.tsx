import type { ReactElement } from 'react';
import { Route, Routes } from 'react-router';
import { Layout } from './components/Layout';
import { CompanyProvider } from './context/CompanyContext';
import { DialogProvider } from './context/DialogContext';
import { MENU } from './pages';
import { Landing } from './pages/FirstStepsPage';
import { Gate } from './pages/gate/Gate';

export function App(): ReactElement {
  return (
    <Gate>
      <CompanyProvider>
        <DialogProvider>
          <Routes>
            <Route element={<Layout />}>
              {MENU.flatMap(({ pages }) => pages).map(({ path, Page }) => (
                <Route key={path} path={path} element={<Page />} />
              ))}
              <Route path="*" element={<Landing />} />
            </Route>
          </Routes>
        </DialogProvider>
      </CompanyProvider>
    </Gate>
  );
}
