import { codegenConfig } from '../../package.json';
import { BILLING_ERROR_CODES } from '../../src/services/billing/Billing';
import { readProjectFile } from './projectFiles';

const ANDROID_DIRECTORY = 'android/app/src/main/java/com/rallybeat/app';

const spec = readProjectFile('src/services/billing/specs/NativeStoreBilling.ts');
const methodNames: string[] = spec.match(/\w+(?=\(.*\): Promise)/g) ?? [];

describe('iOS', () => {
  const turboModule = readProjectFile('ios/Rallybeat/Billing/StoreBillingModule.mm');
  const swiftSource = readProjectFile('ios/Rallybeat/Billing/AppStoreBilling.swift');

  test.each(methodNames)('forwards %s to a Swift method', methodName => {
    expect(turboModule).toContain(`[AppStoreBilling ${methodName}:`);
    expect(swiftSource).toContain(`@objc public static func ${methodName}(`);
  });

  test('has the error codes of the Billing interface', () => {
    expect(swiftSource).toContain(`case ${BILLING_ERROR_CODES.join(', ')}\n`);
  });

  test('defines the class that codegenConfig registers', () => {
    const className = codegenConfig.ios.modulesProvider.StoreBilling;

    expect(turboModule).toContain(`@implementation ${className}\n`);
  });
});

describe('Android', () => {
  const turboModule = readProjectFile(`${ANDROID_DIRECTORY}/billing/StoreBillingModule.kt`);

  test.each(methodNames)('implements %s', methodName => {
    expect(turboModule).toContain(`override fun ${methodName}(`);
  });

  test('has the error codes of the Billing interface', () => {
    const source = readProjectFile(`${ANDROID_DIRECTORY}/billing/BillingException.kt`);

    expect(source.match(/(?<=[A-Z]\(")\w+/g)).toEqual(BILLING_ERROR_CODES);
  });

  test('defines the module in the package of the generated spec', () => {
    expect(turboModule).toContain(`package ${codegenConfig.android.javaPackageName}\n`);
  });

  test('registers the package', () => {
    const application = readProjectFile(`${ANDROID_DIRECTORY}/MainApplication.kt`);

    expect(application).toContain('add(StoreBillingPackage())');
  });
});
