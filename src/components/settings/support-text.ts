export const DISCLAIMER = 'Daymark is a self-tracking tool, not medical advice or treatment.';

export const UNLISTED_REGION_ADVICE =
  "We don't list a helpline for your region. If you need help, contact a local doctor or your emergency service.";
