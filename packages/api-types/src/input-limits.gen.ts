// Generated from services/server/api/openapi.yaml by `npm run generate`. Do not edit.
export const inputLimits = {
  "SignInInput": {
    "phone": {
      "maxLength": 40
    },
    "password": {
      "maxLength": 200
    }
  },
  "CoupleInput": {
    "partnerNames": {
      "minItems": 2,
      "maxItems": 2,
      "items": {
        "minLength": 1,
        "maxLength": 60
      }
    },
    "phone": {
      "maxLength": 40
    },
    "favouriteLimit": {
      "minimum": 1,
      "maximum": 1000,
      "default": 80
    }
  }
} as const;
