// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Report whether PostgreSQL answers. */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send a passcode by e-mail, whether or not the account exists. */
    post: operations['requestPasscode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange a passcode for a session token. A wrong passcode is 400 `invalid_passcode`. */
    post: operations['verifyPasscode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Extend the caller's session and issue a token with a later expiry. */
    post: operations['refreshSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/session': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revoke the caller's session and close its sockets. */
    delete: operations['deleteSession'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the caller, their couple and their partner. */
    get: operations['getMe'];
    put?: never;
    post?: never;
    /** Dissolve the caller's couple and delete their records, media and sessions. */
    delete: operations['deleteMe'];
    options?: never;
    head?: never;
    /** Update the given fields of the caller. */
    patch: operations['updateMe'];
    trace?: never;
  };
  '/couples/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create an invite code, which replaces the caller's earlier one. */
    post: operations['createInviteCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/couples/join': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Pair with a code's creator. Fails with `own_code`, `invalid_code` or `already_paired`. */
    post: operations['joinCouple'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/couples/anniversary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set or clear the anniversary. An unpaired caller's is stored on a pending couple. */
    put: operations['setAnniversary'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/couples/{coupleId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Dissolve the couple. Repeating it changes nothing. */
    delete: operations['dissolveCouple'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/states': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the countries with any activity. The list is empty without an active couple. */
    get: operations['listCountryStates'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/states/celebrated': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Record that the caller has seen the opening of these countries. */
    post: operations['markCountriesCelebrated'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/scratch/{iso2}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        iso2: components['parameters']['Iso2'];
      };
      cookie?: never;
    };
    get?: never;
    /** Store the caller's progress. The highest value is kept, and 0.7 or more finishes. */
    put: operations['putScratch'];
    post?: never;
    /** Undo the caller's scratch and increment its revision. Fails with 409 `country_open`. */
    delete: operations['deleteScratch'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ask/{iso2}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Ask the partner to scratch a country.
     * @description Fails with 429 `already_asked` and `Retry-After` inside 12 hours, and with 409 `partner_finished` when there is nothing to ask for.
     */
    post: operations['askPartner'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the caller's unread notifications, oldest first. */
    get: operations['listNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark the caller's notifications as read. */
    post: operations['markNotificationsRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List trips, latest start date first. */
    get: operations['listTrips'];
    put?: never;
    /** Add a trip to an open country. */
    post: operations['createTrip'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete a trip and keep its memories. */
    delete: operations['deleteTrip'];
    options?: never;
    head?: never;
    /** Update the given fields of a trip. Either partner may. */
    patch: operations['updateTrip'];
    trace?: never;
  };
  '/media/upload-url': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Sign a PUT of one file. Fails with 413 `file_too_large` or `quota_exceeded`.
     * @description The URL lasts 15 minutes. A repeated PUT gets 412 from the storage, which means that the first one succeeded. Every kind but `avatar` needs an active couple.
     */
    post: operations['createUploadUrl'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/media/{key}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Sign a one-hour download of a memory's file, its thumbnail, or a partner's avatar. */
    get: operations['getMediaUrl'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/album/countries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the open countries with their counts and covers, latest opened first. */
    get: operations['listAlbumCountries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/memories': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a page of 60 memories by `timelineDate`, then `createdAt`, latest first. */
    get: operations['listMemories'];
    put?: never;
    /**
     * Post an uploaded file to an open country.
     * @description Fails with 409 `upload_missing` when `mediaKey` or `thumbnailKey` has expired or has no stored object, and with 409 `trip_missing` when `tripId` is not a trip of this country.
     */
    post: operations['createMemory'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/memories/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    /** Get one memory. */
    get: operations['getMemory'];
    put?: never;
    post?: never;
    /** Delete the caller's own memory with its comments and files. */
    delete: operations['deleteMemory'];
    options?: never;
    head?: never;
    /** Update the given fields of the caller's own memory. */
    patch: operations['updateMemory'];
    trace?: never;
  };
  '/comments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a memory's comments, oldest first. */
    get: operations['listComments'];
    put?: never;
    /** Comment on a memory. */
    post: operations['createComment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/comments/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete the caller's own comment. */
    delete: operations['deleteComment'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create a short-lived link that streams the album as a ZIP. */
    post: operations['createExport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/{token}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Stream the ZIP. A failure aborts the connection before the ZIP's central directory. */
    get: operations['downloadExport'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** @description Trimmed and compared without case. */
    EmailAddress: string;
    DisplayName: string;
    TripTitle: string | null;
    TripNote: string | null;
    Caption: string | null;
    CommentText: string;
    Iso2: string;
    /** Format: int32 */
    PixelCount: number | null;
    /** @description Evenly spaced loudness samples of a voice note. */
    Waveform: number[] | null;
    /** @enum {string} */
    MemoryKind: 'photo' | 'video' | 'voice';
    /** @enum {string} */
    UploadKind: 'photo' | 'video' | 'voice' | 'thumbnail' | 'avatar';
    Error: {
      /** @enum {string} */
      code:
        | 'invalid_request'
        | 'unauthorized'
        | 'forbidden'
        | 'not_found'
        | 'conflict'
        | 'rate_limited'
        | 'body_too_large'
        | 'invalid_passcode'
        | 'own_code'
        | 'invalid_code'
        | 'already_paired'
        | 'couple_required'
        | 'couple_mismatch'
        | 'country_open'
        | 'country_not_open'
        | 'already_asked'
        | 'partner_finished'
        | 'future_anniversary'
        | 'file_too_large'
        | 'quota_exceeded'
        | 'upload_missing'
        | 'trip_missing'
        | 'unavailable'
        | 'internal';
      /** @description Technical English that names the field at fault. */
      message: string;
    };
    NotifyPrefs: {
      askScratch: boolean;
      yourTurn: boolean;
      opened: boolean;
      comment: boolean;
      /** @description Whether unread notifications are sent as a digest. */
      email: boolean;
    };
    NotifyPrefsUpdate: {
      askScratch?: boolean;
      yourTurn?: boolean;
      opened?: boolean;
      comment?: boolean;
      /** @description Whether unread notifications are sent as a digest. */
      email?: boolean;
    };
    User: {
      /** Format: uuid */
      id: string;
      email: string;
      displayName: string;
      /** @description False while `displayName` is still the address's local part. */
      hasChosenName: boolean;
      /** Format: uuid */
      avatarKey: string | null;
      avatarUrl: string | null;
      notifyPrefs: components['schemas']['NotifyPrefs'];
      /** Format: date-time */
      createdAt: string;
    };
    Partner: {
      /** Format: uuid */
      id: string;
      displayName: string;
      /** Format: uuid */
      avatarKey: string | null;
      avatarUrl: string | null;
    };
    Couple: {
      /** Format: uuid */
      id: string;
      /** @enum {string} */
      status: 'pending' | 'active';
      /** Format: uuid */
      memberA: string;
      /** Format: uuid */
      memberB: string | null;
      /** Format: date */
      anniversary: string | null;
      /**
       * Format: date-time
       * @description When the couple first became active.
       */
      createdAt: string;
    };
    /** @description The caller's latest dissolved couple, while they have no active one. */
    DissolvedCouple: {
      /** Format: uuid */
      id: string;
      /** @description Null after an account deletion. */
      partnerName: string | null;
      /** Format: date-time */
      dissolvedAt: string;
      isDissolvedByMe: boolean;
      /**
       * Format: date-time
       * @description Null after an account deletion.
       */
      restorableUntil: string | null;
    };
    InviteCode: {
      code: string;
      /** Format: date-time */
      expiresAt: string;
    };
    Me: {
      user: components['schemas']['User'];
      couple: components['schemas']['Couple'] | null;
      partner: components['schemas']['Partner'] | null;
      inviteCode: components['schemas']['InviteCode'] | null;
      dissolvedCouple: components['schemas']['DissolvedCouple'] | null;
    };
    CountryState: {
      iso2: components['schemas']['Iso2'];
      /**
       * @description `halfA` means that only `memberA` has finished.
       * @enum {string}
       */
      state: 'locked' | 'halfA' | 'halfB' | 'open';
      /** Format: date-time */
      openedAt: string | null;
      /**
       * Format: int32
       * @description How often the caller has undone it.
       */
      revision: number;
      /** Format: double */
      myProgress: number;
      /** Format: date-time */
      myFinishedAt: string | null;
      /** Format: double */
      partnerProgress: number;
      /** Format: date-time */
      partnerFinishedAt: string | null;
      /**
       * Format: date-time
       * @description 12 hours after the caller's latest ask.
       */
      nextAskAt: string | null;
      /** @description Whether the caller has seen the opening. */
      isCelebrated: boolean;
    };
    Notification: {
      /** Format: uuid */
      id: string;
      /** @enum {string} */
      type: 'askScratch' | 'yourTurn' | 'opened' | 'comment';
      payload: {
        iso2: components['schemas']['Iso2'];
        /** Format: uuid */
        memoryId?: string;
      };
      /** Format: date-time */
      createdAt: string;
    };
    AuthenticateMessage: {
      /** @enum {string} */
      type: 'authenticate';
      token: string;
    };
    /** @description `heartbeat` arrives every 25 seconds, because React Native does not expose ping frames. Pairing and unpairing invalidate only `me`. */
    ServerEvent: {
      /** @enum {string} */
      type: 'ready' | 'heartbeat' | 'invalidate' | 'notification';
      resources?: ('me' | 'states' | 'trips' | 'memories' | 'comments')[];
      notification?: components['schemas']['Notification'];
    };
    Trip: {
      /** Format: uuid */
      id: string;
      iso2: components['schemas']['Iso2'];
      title: components['schemas']['TripTitle'];
      /** Format: date */
      startDate: string;
      /** Format: date */
      endDate: string | null;
      note: components['schemas']['TripNote'];
      /** Format: uuid */
      createdBy: string;
    };
    AlbumCountry: {
      iso2: components['schemas']['Iso2'];
      memoryCount: number;
      tripCount: number;
      /** Format: uuid */
      coverKey: string | null;
      /** @description The latest thumbnail. */
      coverUrl: string | null;
    };
    Memory: {
      /** Format: uuid */
      id: string;
      iso2: components['schemas']['Iso2'];
      /** Format: uuid */
      tripId: string | null;
      tripTitle: components['schemas']['TripTitle'];
      /** Format: uuid */
      authorId: string;
      kind: components['schemas']['MemoryKind'];
      /** Format: uuid */
      mediaKey: string;
      contentType: string;
      /** Format: uuid */
      thumbnailKey: string | null;
      /** @description Signed for one hour. */
      thumbnailUrl: string | null;
      /** Format: int32 */
      durationSec: number | null;
      width: components['schemas']['PixelCount'];
      height: components['schemas']['PixelCount'];
      waveform: components['schemas']['Waveform'];
      caption: components['schemas']['Caption'];
      /** Format: date */
      takenAt: string | null;
      /**
       * Format: date
       * @description The trip's start date, or the posting date without a trip.
       */
      timelineDate: string;
      commentCount: number;
      /** Format: date-time */
      createdAt: string;
    };
    Comment: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      memoryId: string;
      /** Format: uuid */
      authorId: string;
      text: components['schemas']['CommentText'];
      /** Format: date-time */
      createdAt: string;
    };
  };
  responses: {
    /** @description The request failed. */
    Error: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
    /** @description A bearer token. */
    Session: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': {
          token: string;
        };
      };
    };
    /** @description The caller's account. */
    Me: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Me'];
      };
    };
    /** @description The country's state, as the caller sees it. */
    CountryState: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['CountryState'];
      };
    };
    /** @description The trip. */
    Trip: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Trip'];
      };
    };
    /** @description The memory. */
    Memory: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Memory'];
      };
    };
  };
  parameters: {
    Id: string;
    Iso2: components['schemas']['Iso2'];
    Iso2Filter: components['schemas']['Iso2'];
  };
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The server is healthy. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  requestPasscode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          email: components['schemas']['EmailAddress'];
        };
      };
    };
    responses: {
      /** @description The passcode was sent. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  verifyPasscode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          email: components['schemas']['EmailAddress'];
          /** @description Spaces are ignored. */
          code: string;
        };
      };
    };
    responses: {
      200: components['responses']['Session'];
      default: components['responses']['Error'];
    };
  };
  refreshSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: components['responses']['Session'];
      default: components['responses']['Error'];
    };
  };
  deleteSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The session was revoked. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  getMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: components['responses']['Me'];
      default: components['responses']['Error'];
    };
  };
  deleteMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The account was deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  updateMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          displayName?: components['schemas']['DisplayName'];
          /** Format: uuid */
          avatarKey?: string | null;
          notifyPrefs?: components['schemas']['NotifyPrefsUpdate'];
          pushToken?: string | null;
        };
      };
    };
    responses: {
      200: components['responses']['Me'];
      default: components['responses']['Error'];
    };
  };
  createInviteCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The new code. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InviteCode'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  joinCouple: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** @description Case, spaces and hyphens are ignored. */
          code: string;
        };
      };
    };
    responses: {
      200: components['responses']['Me'];
      default: components['responses']['Error'];
    };
  };
  setAnniversary: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: date */
          anniversary: string | null;
        };
      };
    };
    responses: {
      200: components['responses']['Me'];
      default: components['responses']['Error'];
    };
  };
  dissolveCouple: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        coupleId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: components['responses']['Me'];
      default: components['responses']['Error'];
    };
  };
  listCountryStates: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The states, as the caller sees them. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            /** Format: uuid */
            coupleId: string | null;
            states: components['schemas']['CountryState'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  markCountriesCelebrated: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: uuid */
          coupleId: string;
          iso2s: components['schemas']['Iso2'][];
        };
      };
    };
    responses: {
      /** @description The open countries among `iso2s` are marked. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  putScratch: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        iso2: components['parameters']['Iso2'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: uuid */
          coupleId: string;
          /** Format: double */
          progress: number;
          /**
           * Format: int32
           * @description Defaults to 0. A write with an older revision changes nothing.
           */
          revision?: number;
        };
      };
    };
    responses: {
      200: components['responses']['CountryState'];
      default: components['responses']['Error'];
    };
  };
  deleteScratch: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        iso2: components['parameters']['Iso2'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: components['responses']['CountryState'];
      default: components['responses']['Error'];
    };
  };
  askPartner: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        iso2: components['parameters']['Iso2'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: components['responses']['CountryState'];
      default: components['responses']['Error'];
    };
  };
  listNotifications: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The unread notifications. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            notifications: components['schemas']['Notification'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  markNotificationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          ids: string[];
        };
      };
    };
    responses: {
      /** @description The notifications are read. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  listTrips: {
    parameters: {
      query?: {
        iso2?: components['parameters']['Iso2Filter'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The trips. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            trips: components['schemas']['Trip'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  createTrip: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: uuid */
          id: string;
          /** Format: uuid */
          coupleId: string;
          iso2: components['schemas']['Iso2'];
          title?: components['schemas']['TripTitle'];
          /** Format: date */
          startDate: string;
          /** Format: date */
          endDate?: string | null;
          note?: components['schemas']['TripNote'];
        };
      };
    };
    responses: {
      201: components['responses']['Trip'];
      default: components['responses']['Error'];
    };
  };
  deleteTrip: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The trip was deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  updateTrip: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          title?: components['schemas']['TripTitle'];
          /** Format: date */
          startDate?: string;
          /** Format: date */
          endDate?: string | null;
          note?: components['schemas']['TripNote'];
        };
      };
    };
    responses: {
      200: components['responses']['Trip'];
      default: components['responses']['Error'];
    };
  };
  createUploadUrl: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: uuid */
          coupleId?: string;
          kind: components['schemas']['UploadKind'];
          contentType: string;
          /** Format: int64 */
          sizeBytes: number;
        };
      };
    };
    responses: {
      /** @description Where to PUT the file. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            /** Format: uuid */
            mediaKey: string;
            url: string;
            headers: {
              [key: string]: string;
            };
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  getMediaUrl: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        key: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The signed URL. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            url: string;
            /** Format: date-time */
            expiresAt: string;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  listAlbumCountries: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One entry per open country. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            countries: components['schemas']['AlbumCountry'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  listMemories: {
    parameters: {
      query?: {
        iso2?: components['parameters']['Iso2Filter'];
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            memories: components['schemas']['Memory'][];
            nextCursor: string | null;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  createMemory: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: uuid */
          id: string;
          /** Format: uuid */
          coupleId: string;
          iso2: components['schemas']['Iso2'];
          kind: components['schemas']['MemoryKind'];
          /** Format: uuid */
          mediaKey: string;
          /** Format: uuid */
          thumbnailKey?: string | null;
          /** Format: uuid */
          tripId?: string | null;
          caption?: components['schemas']['Caption'];
          /** Format: int32 */
          durationSec?: number | null;
          width?: components['schemas']['PixelCount'];
          height?: components['schemas']['PixelCount'];
          waveform?: components['schemas']['Waveform'];
          /** Format: date */
          takenAt?: string | null;
          /**
           * Format: date
           * @description The phone's calendar date. Defaults to today in UTC.
           */
          postedOn?: string;
        };
      };
    };
    responses: {
      201: components['responses']['Memory'];
      default: components['responses']['Error'];
    };
  };
  getMemory: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: components['responses']['Memory'];
      default: components['responses']['Error'];
    };
  };
  deleteMemory: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The memory was deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  updateMemory: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          caption?: components['schemas']['Caption'];
          /** Format: uuid */
          tripId?: string | null;
        };
      };
    };
    responses: {
      200: components['responses']['Memory'];
      default: components['responses']['Error'];
    };
  };
  listComments: {
    parameters: {
      query: {
        memoryId: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The comments. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            comments: components['schemas']['Comment'][];
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  createComment: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: uuid */
          id: string;
          /** Format: uuid */
          memoryId: string;
          text: components['schemas']['CommentText'];
        };
      };
    };
    responses: {
      /** @description The comment. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Comment'];
        };
      };
      default: components['responses']['Error'];
    };
  };
  deleteComment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['Id'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The comment was deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['Error'];
    };
  };
  createExport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The link. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            url: string;
            /** Format: date-time */
            expiresAt: string;
            /**
             * Format: int64
             * @description The size of the media files, which the ZIP slightly exceeds.
             */
            mediaSizeBytes: number;
          };
        };
      };
      default: components['responses']['Error'];
    };
  };
  downloadExport: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        token: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The album. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/zip': string;
        };
      };
      default: components['responses']['Error'];
    };
  };
}
