/** The model without the maker's name, which screens put before it: "Forerunner 965". */
export function garminModel(deviceName: string | null | undefined): string | undefined {
  return deviceName?.replace(/^(garmin\s*|unknown$)/i, '');
}
