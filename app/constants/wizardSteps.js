export const WIZARD_STEPS = ['imei', 'eligibility', 'photos', 'review'];
