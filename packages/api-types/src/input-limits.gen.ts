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
  "PasswordChangeInput": {
    "currentPassword": {
      "minLength": 1,
      "maxLength": 200
    },
    "newPassword": {
      "minLength": 10,
      "maxLength": 72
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
  },
  "CoupleUpdateInput": {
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
      "maximum": 1000
    }
  },
  "DeletePhotosInput": {
    "photoIds": {
      "minItems": 1,
      "maxItems": 5000
    }
  },
  "MovePhotosInput": {
    "photoIds": {
      "minItems": 1,
      "maxItems": 5000
    },
    "scene": {
      "maxLength": 60
    }
  },
  "RenameSceneInput": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "newName": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "AlbumOptionInput": {
    "name": {
      "minLength": 1,
      "maxLength": 40
    },
    "active": {
      "default": true
    }
  },
  "AlbumDesignInput": {
    "coverText": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "SongInput": {
    "title": {
      "minLength": 1,
      "maxLength": 100
    },
    "artist": {
      "minLength": 1,
      "maxLength": 100
    },
    "link": {
      "maxLength": 2000
    }
  },
  "DeliveryLinkInput": {
    "label": {
      "minLength": 1,
      "maxLength": 80
    },
    "url": {
      "minLength": 1,
      "maxLength": 2000
    },
    "state": {
      "default": "hidden"
    }
  },
  "DeliveryLinkUpdateInput": {
    "label": {
      "minLength": 1,
      "maxLength": 80
    },
    "url": {
      "minLength": 1,
      "maxLength": 2000
    }
  },
  "GuideNoteInput": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "bodyMarkdown": {
      "minLength": 1,
      "maxLength": 10000
    }
  },
  "ThreadInput": {
    "text": {
      "minLength": 1,
      "maxLength": 1000
    },
    "photoIds": {
      "maxItems": 3
    }
  },
  "MessageInput": {
    "text": {
      "minLength": 1,
      "maxLength": 1000
    },
    "photoIds": {
      "maxItems": 3
    }
  },
  "ProductOptionInput": {
    "label": {
      "minLength": 1,
      "maxLength": 40
    },
    "priceMinor": {
      "minimum": 1,
      "maximum": 100000000
    }
  },
  "ProductInput": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "description": {
      "maxLength": 500
    },
    "options": {
      "minItems": 1,
      "maxItems": 12
    },
    "active": {
      "default": true
    }
  },
  "CartLineInput": {
    "quantity": {
      "minimum": 1,
      "maximum": 10
    }
  },
  "CartQuantityInput": {
    "quantity": {
      "minimum": 1,
      "maximum": 10
    }
  },
  "AddressInput": {
    "recipient": {
      "minLength": 1,
      "maxLength": 80
    },
    "phone": {
      "maxLength": 40
    },
    "line": {
      "minLength": 1,
      "maxLength": 250
    },
    "district": {
      "minLength": 1,
      "maxLength": 60
    },
    "city": {
      "minLength": 1,
      "maxLength": 60
    },
    "postalCode": {
      "minLength": 5,
      "maxLength": 5
    }
  },
  "OrderInput": {
    "expectedTotalMinor": {
      "minimum": 0
    }
  },
  "DeviceInput": {
    "token": {
      "minLength": 1,
      "maxLength": 1024
    }
  }
} as const;
