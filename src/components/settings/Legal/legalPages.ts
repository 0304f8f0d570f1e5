import type { LucideIcon } from 'lucide-react-native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { NOT_MEDICAL_STATEMENT } from '../../../domain/notMedicalStatement';
import { STORE_NAME } from '../../../services/billing/storeName';
import type { RootStackParamList } from '../../../types/navigation';

export type LegalPageName = RootStackParamList['Legal']['page'];

export interface LegalSection {
  heading: string;
  text: string;
}

interface LegalPage {
  title: string;
  icon: LucideIcon;
  summary: string;
  sections: LegalSection[];
}

export const RENEWAL_TERMS = `You pay through ${STORE_NAME}. Pro renews automatically unless you cancel there at least 24 hours before the period ends.`;

const PRIVACY_SECTIONS: LegalSection[] = [
  {
    heading: 'What Rallybeat keeps',
    text: "Your classes, straps, lesson plans, terms, settings and recovery code; each student's name and initials, and any age, max HR, target or student ID you choose to enter; and each lesson's attendance, heart rates, ratings, pulse checks and alerts.",
  },
  {
    heading: 'Where it stays',
    text: "On this device, unless you back it up or export it. Rallybeat has no account, server, adverts or analytics, and its data is left out of the device's own backups. Anyone who can unlock the device can open Rallybeat and see your recovery code, so set a passcode.",
  },
  {
    heading: 'Backups',
    text: "A backup is one file with all of your data, including students' names, IDs and heart rates. It is encrypted with AES-256, opens only with your recovery code, and goes only where you save it. We never receive the file or the code. If you save it to a cloud drive, that service's terms apply too.",
  },
  {
    heading: 'Bluetooth',
    text: 'Rallybeat uses Bluetooth only to find and read heart-rate straps. Some older devices ask for location access before they scan. Rallybeat never reads your location.',
  },
  {
    heading: 'The lesson notification',
    text: 'On Android, a notification shows while a lesson is running, so that recording continues when you switch apps. It holds no student data.',
  },
  {
    heading: 'What you share',
    text: "A report leaves the device only when you export it, and it can hold students' names, IDs and results. Unlike a backup, it is not encrypted. Each page of a student report names one child, so give a family only their own page. A Strap check export has radio timings and error types, and no name, strap label or heart rate. The wall board shows initials and zone colours, never full names, heart rates or alerts.",
  },
  {
    heading: 'Purchases',
    text: `Rallybeat contacts ${STORE_NAME} only to show the price of Pro, to buy it, and to check whether you have it. It sends no student data and never sees your payment details.`,
  },
  {
    heading: 'Deleting data',
    text: 'Data stays until you delete it. Deleting a student removes their details and leaves their past results without a name. Deleting a lesson or a class removes its results. Erase all data, in Settings, removes everything on this device. Backups you have saved and reports you have shared are not affected, so delete those too. Restoring a backup brings back whatever it holds.',
  },
];

const TERMS_SECTIONS: LegalSection[] = [
  {
    heading: 'Not a medical device',
    text: `${NOT_MEDICAL_STATEMENT} Readings and alerts can be late, missing or wrong, and never replace your supervision. If a student feels unwell, follow your school's procedures, whatever the screen shows.`,
  },
  {
    heading: 'Results are estimates',
    text: "Zones and MVPA minutes depend on each student's estimated max HR, the fit of their strap and your own ratings. Check a report before you rely on it.",
  },
  {
    heading: "Your students' data",
    text: 'You are responsible for any permission your school needs to record and share it, including student IDs and the reports you send home.',
  },
  {
    heading: 'Backups',
    text: 'Rallybeat does not back up by itself. If the device is lost or the app is removed, your data can be recovered only from a backup you saved elsewhere, with its recovery code. Keep both safe, in a place your school allows. We cannot recover a lost code. Restoring a backup replaces the data on the device.',
  },
  {
    heading: 'Free and Pro',
    text: 'The free plan has one class, every live feature, backups and CSV export. Pro is a subscription that adds unlimited classes and PDF reports. Its price and period are shown before you subscribe.',
  },
  {
    heading: 'Renewal and cancellation',
    text: `${RENEWAL_TERMS} Erasing your data or removing the app does not cancel it. The terms of ${STORE_NAME} cover payments and refunds, and your statutory rights are not affected.`,
  },
  {
    heading: 'When Pro ends',
    text: 'Your classes, lessons, history, backups and CSV export keep working, and so do classes you restore. A backup does not carry your subscription. You need Pro again only to add a class beyond the free one, or to export a PDF.',
  },
];

export const LEGAL_PAGES: Record<LegalPageName, LegalPage> = {
  privacy: {
    title: 'Privacy policy',
    icon: ShieldCheck,
    summary: 'Student data stays on this device',
    sections: PRIVACY_SECTIONS,
  },
  terms: {
    title: 'Terms of use',
    icon: ScrollText,
    summary: 'Using Rallybeat and paying for Pro',
    sections: TERMS_SECTIONS,
  },
};
