import type * as HealthConnect from 'react-native-health-connect';

export type HealthConnectModule = Pick<
  typeof HealthConnect,
  | 'aggregateRecord'
  | 'getGrantedPermissions'
  | 'getSdkStatus'
  | 'initialize'
  | 'openHealthConnectSettings'
  | 'requestPermission'
>;

export type PermissionType = Parameters<
  HealthConnectModule['requestPermission']
>[0][number]['recordType'];

/** Also initializes the client, which each process must do before its first request. */
export async function listReadPermissions(
  healthConnect: HealthConnectModule,
): Promise<PermissionType[]> {
  await healthConnect.initialize();
  const permissions = await healthConnect.getGrantedPermissions();
  return permissions
    .filter(({ accessType }) => accessType === 'read')
    .map(({ recordType }) => recordType);
}
