import { DEMO_COMPANIES } from './demoCompanies.js';

const EMAIL_DOMAINS = ['norte.test', 'sunrise.test'];

// Rows are [name, mailbox, roleName, storeIndexes, accountState], per company.
const EMPLOYEE_ROWS = [
  [
    ['Elena Vargas', 'admin', 'admin', [0, 1, 2]],
    ['Lucía Ortega', 'supervisor', 'supervisor', [0, 1, 2]],
    ['Mateo Ruiz', 'associate', 'associate', [0, 1, 2]],
    ['Andrés Salazar', 'andres.salazar', 'supervisor', [1]],
    ['Camila Torres', 'camila.torres', 'associate', [0]],
    ['Diego Hernández', 'diego.hernandez', 'associate', [0, 1]],
    ['María Fernanda Núñez de la Cruz', 'maria.nunez', 'associate', [1]],
    ['Valeria Mendoza', 'valeria.mendoza', 'associate', [0], 'awaiting_face_approval'],
    ['Jorge Peña', 'jorge.pena', 'associate', [1], 'deletion_requested'],
    ['Ricardo Ibáñez', 'ricardo.ibanez', 'supervisor', [0], 'disabled'],
  ],
  [
    ['Grace Okafor', 'admin', 'admin', [0, 1]],
    ['Daniel Reyes', 'supervisor', 'supervisor', [0, 1]],
    ['Mia Nguyen', 'associate', 'associate', [0, 1]],
    ['Tyler Brooks', 'tyler.brooks', 'associate', [1]],
    ['Jasmine Carter', 'jasmine.carter', 'associate', [0], 'awaiting_face_approval'],
    ['Owen O’Neill', 'owen.oneill', 'associate', [0], 'deletion_requested'],
  ],
];

export function buildDemoEmail(companyIndex, mailbox) {
  return `${mailbox}@${EMAIL_DOMAINS[companyIndex]}`;
}

/** The first employee is the company's administrator. */
export function getDemoEmployees(companyIndex) {
  return EMPLOYEE_ROWS[companyIndex].map(
    ([name, mailbox, roleName, storeIndexes, accountState = 'active']) => ({
      name,
      email: buildDemoEmail(companyIndex, mailbox),
      roleName,
      storeIndexes,
      accountState,
    }),
  );
}

/** The test logins: one employee per role in each company, whose mailbox is the role's name. */
export const DEMO_LOGINS = DEMO_COMPANIES.flatMap(({ name: companyName }, companyIndex) =>
  getDemoEmployees(companyIndex)
    .filter(({ email, roleName }) => email === buildDemoEmail(companyIndex, roleName))
    .map(({ name, email, roleName }) => ({ companyIndex, companyName, name, email, roleName })),
);
