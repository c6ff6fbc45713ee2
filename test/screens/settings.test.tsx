import { screen } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/theme';

import { buildAppData, buildHabit } from '../fixtures/builders';
import { openSettings } from '../setup/open-settings';
import { renderApp } from '../setup/render-app';
import { enterText, press, pressAndroidBack } from '../setup/user-actions';

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openSettings();
  return app;
}

describe('preferences', () => {
  it('saves the tone and shows its sample line', async () => {
    const { loadStoredAppData } = await renderSettings();

    await press('Tough love', 'radio');

    expect(screen.getByText('Sounds like: “You knew. Start again.”')).toBeOnTheScreen();
    expect((await loadStoredAppData()).settings.tone).toBe('tough');
  });

  it('saves and applies the theme', async () => {
    const { loadStoredAppData } = await renderSettings();

    await press('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: THEME_COLORS.dark.foreground });
    expect((await loadStoredAppData()).settings.theme).toBe('dark');
  });
});

describe('currency', () => {
  it('changes the symbol and converts nothing', async () => {
    await renderSettings({ appData: buildAppData({ habits: [buildHabit({ dailyCost: 5 })] }) });
    await press('Currency, USD');
    await enterText('Search currencies', 'germany');

    await press('Euro, EUR', 'radio');

    expect(screen.getByRole('button', { name: 'Currency, EUR' })).toBeOnTheScreen();
    await pressAndroidBack();
    expect(screen.getByText('€50.00 saved')).toBeOnTheScreen();
  });

  it('lists the selected currency first', async () => {
    await renderSettings({ appData: buildAppData({ settings: { currency: 'NZD' } }) });

    await press('Currency, NZD');

    expect(screen.getAllByRole('radio')[0]).toBeChecked();
  });

  it('says when nothing matches', async () => {
    await renderSettings();
    await press('Currency, USD');

    await enterText('Search currencies', 'doubloon');

    expect(screen.getByText(/No currency matches/)).toBeOnTheScreen();
  });
});

describe('archived habits', () => {
  async function renderArchive() {
    const app = await renderSettings({ appData: buildAppData({ habits: [buildHabit({ archived: true })] }) });
    await press('Archived habits, 1');
    return app;
  }

  it('restores a habit with its streak', async () => {
    const { loadStoredAppData } = await renderArchive();
    await press('Restore Vaping');
    expect(screen.getByText('10 days clean, since Dec 31, 2026')).toBeOnTheScreen();

    await press('Yes, it still holds');

    expect(await loadStoredAppData()).toMatchObject({ habits: [{ archived: false }], resets: [] });
    expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
  });

  it('restores a habit with a reset', async () => {
    const { loadStoredAppData } = await renderArchive();
    await press('Restore Vaping');

    await press('No, log a reset');
    await press('Log reset');

    expect(await loadStoredAppData()).toMatchObject({ habits: [{ archived: false }], resets: [{ source: 'app' }] });
  });

  it('leaves the habit archived when the reset sheet is closed', async () => {
    const { loadStoredAppData } = await renderArchive();
    await press('Restore Vaping');

    await press('No, log a reset');
    await press('Close');

    expect((await loadStoredAppData()).habits[0].archived).toBe(true);
  });

  it('leaves the habit archived on Cancel', async () => {
    const { loadStoredAppData } = await renderArchive();
    await press('Restore Vaping');

    await press('Cancel');

    expect((await loadStoredAppData()).habits).toMatchObject([{ archived: true }]);
  });

  it('opens the history without restoring', async () => {
    await renderArchive();

    await press('History of Vaping');

    expect(screen.getByRole('heading', { name: 'Vaping' })).toBeOnTheScreen();
  });
});

describe('helplines', () => {
  it("calls a line of the device's region", async () => {
    const { services } = await renderSettings({ locale: { regionCode: 'GB' } });

    await press(/^Call Samaritans/);

    expect(services.links.dialNumber).toHaveBeenCalledWith('116 123');
  });

  it('does not call a standard-rate line free', async () => {
    await renderSettings({ locale: { regionCode: 'GB' } });

    expect(screen.getByRole('button', { name: /^Call Drinkline/ })).toHaveTextContent(/^Standard rate/);
  });

  it("lists the device's region before the others", async () => {
    await renderSettings();

    await press('All helplines');

    const [, firstRegion, secondRegion] = screen.getAllByRole('heading');
    expect(firstRegion).toHaveTextContent('United States');
    expect(secondRegion).toHaveTextContent('Australia');
  });

  it('advises a local doctor in an unlisted region, and offers the list', async () => {
    await renderSettings({ locale: { regionCode: 'JP' } });

    await press(/^All helplines.*local doctor/);

    expect(screen.getByRole('button', { name: /^Call Samaritans/ })).toBeOnTheScreen();
  });
});

describe('statements', () => {
  it.each([
    /not medical advice or treatment/,
    /only on this phone/,
    /own backup doesn't include it/,
    /aren't encrypted/,
  ])('shows %s', async (statement) => {
    await renderSettings();

    expect(screen.getByText(statement)).toBeOnTheScreen();
  });

  it('shows the version and the privacy statement in About', async () => {
    await renderSettings();

    await press('About and privacy');

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
    expect(screen.getByText('No account, ads or tracking')).toBeOnTheScreen();
  });
});
