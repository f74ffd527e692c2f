export function createEnrollmentService(http) {
  return {
    checkEligibility: (imei) => http.post('/eligibility', { imei }),
  };
}
