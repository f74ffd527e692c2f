export const EMAIL_TEXTS = {
  en: {
    footer: 'Tenlo · Enroll and manage financed phones from the counter.',
    roleNames: {
      associate: 'a sales associate',
      supervisor: 'a store supervisor',
      admin: 'an administrator',
    },
    invitation: ({ companyName, role }) => ({
      subject: `${companyName} invited you to Tenlo`,
      heading: `Join ${companyName} on Tenlo`,
      body: `You were invited as ${role}. Open this email on your phone and tap the button, or type this code in the Tenlo app.`,
      buttonLabel: 'Accept invitation',
      note: 'The invitation lasts 7 days and works once. If you were not expecting it, you can ignore this email.',
    }),
    signInCode: {
      subject: 'Your Tenlo sign-in code',
      heading: 'Your sign-in code',
      body: 'Type this code in the Tenlo app. It lasts 10 minutes.',
      note: 'Do not share it with anyone. If you did not ask for it, you can ignore this email.',
    },
    securityNote: 'If this was not you, tell your administrator right away.',
    securityNotices: {
      faceEnrolled: {
        subject: 'Your face was set up in Tenlo',
        body: 'You will use it to confirm that it is you when you sign in. You can withdraw your consent at any time from Profile.',
      },
      faceRevoked: {
        subject: 'Your face was removed from Tenlo',
        body: 'You withdrew your consent, so we erased your face data and signed you out on every phone. To use Tenlo again, sign in and give your consent.',
      },
      passkeyAdded: {
        subject: 'A passkey was added to your Tenlo account',
        body: 'You can now sign in with it. You can see and remove your passkeys from Profile.',
      },
      backOfficePasskeyAdded: {
        subject: 'A passkey was added for the Tenlo back office',
        body: 'It opens the back office as you. Any administrator can remove it from your page under Employees.',
      },
      deletionRequested: {
        subject: 'We received your request to delete your Tenlo account',
        body: 'Your account is disabled and your face data is erased. An administrator will now erase your name, email address and passkeys.',
      },
    },
  },
  es: {
    footer: 'Tenlo · Registra y administra teléfonos financiados desde el mostrador.',
    roleNames: {
      associate: 'asesor de ventas',
      supervisor: 'supervisor de tienda',
      admin: 'administrador',
    },
    invitation: ({ companyName, role }) => ({
      subject: `${companyName} te invitó a Tenlo`,
      heading: `Únete a ${companyName} en Tenlo`,
      body: `Te invitaron con el rol de ${role}. Abre este correo en tu teléfono y toca el botón, o escribe este código en la app de Tenlo.`,
      buttonLabel: 'Aceptar invitación',
      note: 'La invitación dura 7 días y solo se usa una vez. Si no la esperabas, puedes ignorar este correo.',
    }),
    signInCode: {
      subject: 'Tu código para entrar a Tenlo',
      heading: 'Tu código para entrar',
      body: 'Escribe este código en la app de Tenlo. Vence en 10 minutos.',
      note: 'No lo compartas con nadie. Si no lo pediste, puedes ignorar este correo.',
    },
    securityNote: 'Si no fuiste tú, avisa de inmediato a tu administrador.',
    securityNotices: {
      faceEnrolled: {
        subject: 'Registraste tu rostro en Tenlo',
        body: 'Lo usarás para confirmar que eres tú al iniciar sesión. Puedes retirar tu consentimiento cuando quieras desde Perfil.',
      },
      faceRevoked: {
        subject: 'Eliminamos tu rostro de Tenlo',
        body: 'Retiraste tu consentimiento, así que borramos los datos de tu rostro y cerramos tu sesión en todos los teléfonos. Para volver a usar Tenlo, inicia sesión y da tu consentimiento.',
      },
      passkeyAdded: {
        subject: 'Se agregó una llave de acceso a tu cuenta de Tenlo',
        body: 'Ya puedes iniciar sesión con ella. Puedes ver y eliminar tus llaves de acceso desde Perfil.',
      },
      backOfficePasskeyAdded: {
        subject: 'Se agregó una llave de acceso para administrar Tenlo',
        body: 'Con ella se entra al panel de administración a tu nombre. Cualquier administrador puede eliminarla desde tu página en Empleados.',
      },
      deletionRequested: {
        subject: 'Recibimos tu solicitud para eliminar tu cuenta de Tenlo',
        body: 'Desactivamos tu cuenta y borramos los datos de tu rostro. Ahora un administrador borrará tu nombre, tu correo y tus llaves de acceso.',
      },
    },
  },
};
