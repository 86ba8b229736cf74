// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check Health */
        get: operations["checkHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Sign In Code */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Sign In Code */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/socket-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Socket Token */
        post: operations["createSocketToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Session */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Delete Account */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Update Account */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/account/email/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Email Change */
        post: operations["requestEmailChange"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Email Change */
        post: operations["verifyEmailChange"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/role": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Role */
        put: operations["setRole"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/businesses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Nearby Businesses */
        get: operations["searchNearbyBusinesses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/businesses/by-name": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Businesses By Name */
        get: operations["searchBusinessesByName"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/businesses/{business_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Business */
        get: operations["getBusiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Business */
        patch: operations["updateBusiness"];
        trace?: never;
    };
    "/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Photo */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull Changes */
        get: operations["pullChanges"];
        /** Push Changes */
        put: operations["pushChanges"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Threads
         * @description List threads, the one with the latest message first.
         */
        get: operations["listThreads"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Unread Count */
        get: operations["getUnreadCount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Thread */
        get: operations["getThread"];
        /**
         * Create Thread
         * @description Create a thread. Repeating the request returns the stored thread unchanged.
         */
        put: operations["createThread"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Thread */
        patch: operations["updateThread"];
        trace?: never;
    };
    "/threads/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Messages
         * @description List the latest messages, or those next to `before` or `after`, in ascending order.
         */
        get: operations["listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{id}/block": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Block Thread
         * @description Refuse all messages and new threads between this thread's owner and business.
         */
        put: operations["blockThread"];
        post?: never;
        /** Unblock Thread */
        delete: operations["unblockThread"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{id}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report Thread */
        post: operations["reportThread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Photo
         * @description Return a photo to its uploader and to the members of a thread that it was sent in.
         */
        get: operations["getPhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Import
         * @description Parse a CSV, TSV or XLSX file into records. Nothing is stored.
         */
        post: operations["previewImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/inventory.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Inventory */
        get: operations["exportInventory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/account.zip": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Account */
        get: operations["exportAccount"];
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
        /** BusinessList */
        BusinessList: {
            /** Businesses */
            businesses: components["schemas"]["BusinessResponse"][];
        };
        /** BusinessPage */
        BusinessPage: {
            origin: components["schemas"]["Coordinates"];
            /**
             * Postcode
             * @description The postcode of the search, in standard format.
             */
            postcode: string | null;
            /** Businesses */
            businesses: components["schemas"]["NearbyBusiness"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** BusinessResponse */
        BusinessResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Categories */
            categories: components["schemas"]["RepairCategory"][];
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Postcode */
            postcode: string;
            /** Address */
            address: string;
            /** Hourstext */
            hoursText: string;
            /** Description */
            description: string;
            /** Phone */
            phone: string | null;
            /** Website */
            website: string | null;
            /** Isindependent */
            isIndependent: boolean;
            /** Ispaused */
            isPaused: boolean;
            /** Active */
            active: boolean;
            /** Hasstaff */
            hasStaff: boolean;
            /** Acceptsmessages */
            acceptsMessages: boolean;
        };
        /**
         * BusinessUpdate
         * @description An omitted field keeps its stored value. A new postcode moves the map pin.
         */
        BusinessUpdate: {
            /** Name */
            name?: string;
            /** Description */
            description?: string;
            /** Categories */
            categories?: components["schemas"]["RepairCategory"][];
            /** Hourstext */
            hoursText?: string;
            /** Phone */
            phone?: string | null;
            /** Website */
            website?: string | null;
            /** Address */
            address?: string;
            /** Postcode */
            postcode?: string;
            /** Ispaused */
            isPaused?: boolean;
        };
        /**
         * Category
         * @enum {string}
         */
        Category: "phone" | "computer" | "bike" | "fashion_leather" | "game_console" | "other";
        /**
         * ClientEvent
         * @description A frame that a client sends to /ws.
         */
        ClientEvent: components["schemas"]["MessageSendEvent"] | components["schemas"]["MarkThreadReadEvent"] | components["schemas"]["PingEvent"];
        /** CodeRequest */
        CodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** CodeVerification */
        CodeVerification: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
        };
        /** Coordinates */
        Coordinates: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /**
         * DateOrder
         * @enum {string}
         */
        DateOrder: "day_first" | "month_first";
        /** Deletion */
        Deletion: {
            type: components["schemas"]["RecordType"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Detail */
            detail: string;
        };
        /**
         * FixPriority
         * @enum {string}
         */
        FixPriority: "fix_now" | "fix_later" | "fine";
        /** HTTPValidationError */
        HTTPValidationError: {
            /** Detail */
            detail?: components["schemas"]["ValidationError"][];
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /**
         * ImportPreview
         * @description A row with an error contributes no item and no warranty.
         */
        ImportPreview: {
            /** Items */
            items: components["schemas"]["ItemRecord-Output"][];
            /** Warranties */
            warranties: components["schemas"]["WarrantyRecord-Output"][];
            /** Rowerrors */
            rowErrors: components["schemas"]["RowError"][];
            /** Ignoredcolumns */
            ignoredColumns: string[];
            /** Ignoredsheets */
            ignoredSheets: string[];
        };
        /** ImportPreviewForm */
        ImportPreviewForm: {
            /**
             * Currency
             * @description For rows that name no currency.
             */
            currency: string;
            /**
             * Timezone
             * @description The IANA zone in which a timestamp becomes a date.
             */
            timeZone: string;
            /** @description For date columns whose values do not show their order. */
            dateOrder?: components["schemas"]["DateOrder"] | null;
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** ItemRecord */
        "ItemRecord-Input": {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Name */
            name: string;
            category: components["schemas"]["Category"];
            /** Currency */
            currency: string;
            fixPriority: components["schemas"]["FixPriority"];
            /** Brand */
            brand?: string | null;
            /** Modelnumber */
            modelNumber?: string | null;
            /** Serialnumber */
            serialNumber?: string | null;
            /** Purchasedate */
            purchaseDate?: string | null;
            /** Purchaseprice */
            purchasePrice?: string | null;
            /** Store */
            store?: string | null;
            /** Conditionnotes */
            conditionNotes?: string | null;
            /** Importkey */
            importKey?: string | null;
        };
        /** ItemRecord */
        "ItemRecord-Output": {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Name */
            name: string;
            category: components["schemas"]["Category"];
            /** Currency */
            currency: string;
            fixPriority: components["schemas"]["FixPriority"];
            /** Brand */
            brand: string | null;
            /** Modelnumber */
            modelNumber: string | null;
            /** Serialnumber */
            serialNumber: string | null;
            /** Purchasedate */
            purchaseDate: string | null;
            /** Purchaseprice */
            purchasePrice: string | null;
            /** Store */
            store: string | null;
            /** Conditionnotes */
            conditionNotes: string | null;
            /** Importkey */
            importKey: string | null;
        };
        /** ItemSnapshot */
        ItemSnapshot: {
            /** Name */
            name: string;
            category: components["schemas"]["Category"];
            /** Brand */
            brand?: string | null;
            /** Modelnumber */
            modelNumber?: string | null;
            /** Serialnumber */
            serialNumber?: string | null;
            /** Purchasedate */
            purchaseDate?: string | null;
            warrantyStatus: components["schemas"]["WarrantyStatus"];
            /** Issue */
            issue: string;
        };
        /** MarkThreadReadEvent */
        MarkThreadReadEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "thread.read";
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /** Sequence */
            sequence: number;
        };
        /** Message */
        Message: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /** Sequence */
            sequence: number;
            senderRole: components["schemas"]["Role"];
            /** Body */
            body: string;
            /** Photoids */
            photoIds: string[];
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            /** Iserased */
            isErased: boolean;
        };
        /** MessageAckEvent */
        MessageAckEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "message.ack";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            message: components["schemas"]["Message"];
        };
        /** MessageErrorEvent */
        MessageErrorEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "message.error";
            /** Id */
            id: string | null;
            /** Code */
            code: string;
            /** Detail */
            detail: string;
        };
        /** MessageNewEvent */
        MessageNewEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "message.new";
            message: components["schemas"]["Message"];
        };
        /** MessagePage */
        MessagePage: {
            /** Messages */
            messages: components["schemas"]["Message"][];
            /** Hasmore */
            hasMore: boolean;
        };
        /** MessageSendEvent */
        MessageSendEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "message.send";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /**
             * Body
             * @default
             */
            body: string;
            /**
             * Photoids
             * @default []
             */
            photoIds: string[];
        };
        /** NearbyBusiness */
        NearbyBusiness: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Categories */
            categories: components["schemas"]["RepairCategory"][];
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Postcode */
            postcode: string;
            /** Address */
            address: string;
            /** Hourstext */
            hoursText: string;
            /** Description */
            description: string;
            /** Phone */
            phone: string | null;
            /** Website */
            website: string | null;
            /** Isindependent */
            isIndependent: boolean;
            /** Ispaused */
            isPaused: boolean;
            /** Active */
            active: boolean;
            /** Hasstaff */
            hasStaff: boolean;
            /** Acceptsmessages */
            acceptsMessages: boolean;
            /** Distancekm */
            distanceKm: number;
        };
        /**
         * PhotoKind
         * @enum {string}
         */
        PhotoKind: "condition" | "receipt" | "issue" | "repair";
        /**
         * PhotoRecord
         * @description The server sets `remoteKey` while it holds the file, and ignores the value in a push.
         */
        "PhotoRecord-Input": {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            kind: components["schemas"]["PhotoKind"];
            /** Width */
            width: number;
            /** Height */
            height: number;
            /** Repairid */
            repairId?: string | null;
            /** Remotekey */
            remoteKey?: string | null;
        };
        /**
         * PhotoRecord
         * @description The server sets `remoteKey` while it holds the file, and ignores the value in a push.
         */
        "PhotoRecord-Output": {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            kind: components["schemas"]["PhotoKind"];
            /** Width */
            width: number;
            /** Height */
            height: number;
            /** Repairid */
            repairId: string | null;
            /** Remotekey */
            remoteKey: string | null;
        };
        /**
         * PhotoSize
         * @enum {string}
         */
        PhotoSize: "full" | "thumbnail";
        /** PhotoUpload */
        PhotoUpload: {
            /** Remotekey */
            remoteKey: string;
            /** Width */
            width: number;
            /** Height */
            height: number;
        };
        /** PhotoUploadForm */
        PhotoUploadForm: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /**
         * PingEvent
         * @description A heartbeat for JavaScript clients, which cannot send or observe control frames.
         */
        PingEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "ping";
        };
        /** PongEvent */
        PongEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "pong";
        };
        /** PullResponse */
        PullResponse: {
            /** Items */
            items: components["schemas"]["ItemRecord-Output"][];
            /** Warranties */
            warranties: components["schemas"]["WarrantyRecord-Output"][];
            /** Repairs */
            repairs: components["schemas"]["RepairRecord-Output"][];
            /** Photos */
            photos: components["schemas"]["PhotoRecord-Output"][];
            /** Deletions */
            deletions: components["schemas"]["Deletion"][];
            /** Cursor */
            cursor: number;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
            /**
             * Epoch
             * Format: uuid
             * @description When it changes, push every record and pull from cursor 0.
             */
            epoch: string;
            /** Hasmore */
            hasMore: boolean;
        };
        /** PushRequest */
        PushRequest: {
            /** Items */
            items?: components["schemas"]["ItemRecord-Input"][];
            /** Warranties */
            warranties?: components["schemas"]["WarrantyRecord-Input"][];
            /** Repairs */
            repairs?: components["schemas"]["RepairRecord-Input"][];
            /** Photos */
            photos?: components["schemas"]["PhotoRecord-Input"][];
            /** Deletions */
            deletions?: components["schemas"]["Deletion"][];
        };
        /** PushResponse */
        PushResponse: {
            /** Items */
            items: components["schemas"]["ItemRecord-Output"][];
            /** Warranties */
            warranties: components["schemas"]["WarrantyRecord-Output"][];
            /** Repairs */
            repairs: components["schemas"]["RepairRecord-Output"][];
            /** Photos */
            photos: components["schemas"]["PhotoRecord-Output"][];
            /** Deletions */
            deletions: components["schemas"]["Deletion"][];
            /** Cursor */
            cursor: number;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
            /**
             * Epoch
             * Format: uuid
             * @description When it changes, push every record and pull from cursor 0.
             */
            epoch: string;
            /** Rejections */
            rejections: components["schemas"]["Rejection"][];
            /**
             * Previouscursor
             * @description The cursor before this push. A client with another cursor has changes to pull.
             */
            previousCursor: number;
        };
        /**
         * RecordType
         * @enum {string}
         */
        RecordType: "item" | "warranty" | "repair" | "photo";
        /** Rejection */
        Rejection: {
            type: components["schemas"]["RecordType"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            code: components["schemas"]["RejectionCode"];
        };
        /**
         * RejectionCode
         * @enum {string}
         */
        RejectionCode: "parent_not_found" | "record_limit_exceeded";
        /**
         * RepairCategory
         * @description The item categories that the directory covers.
         * @enum {string}
         */
        RepairCategory: "phone" | "computer" | "bike" | "fashion_leather" | "game_console";
        /**
         * RepairOutcome
         * @enum {string}
         */
        RepairOutcome: "fixed" | "partly_fixed" | "not_fixed";
        /** RepairRecord */
        "RepairRecord-Input": {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            outcome: components["schemas"]["RepairOutcome"];
            /** Businessid */
            businessId?: string | null;
            /**
             * Businessname
             * @default
             */
            businessName: string;
            /**
             * Description
             * @default
             */
            description: string;
            /** Cost */
            cost?: string | null;
        };
        /** RepairRecord */
        "RepairRecord-Output": {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            outcome: components["schemas"]["RepairOutcome"];
            /** Businessid */
            businessId: string | null;
            /**
             * Businessname
             * @default
             */
            businessName: string;
            /**
             * Description
             * @default
             */
            description: string;
            /** Cost */
            cost: string | null;
        };
        /** ReportCreate */
        ReportCreate: {
            reason: components["schemas"]["ReportReason"];
            /** Details */
            details?: string | null;
        };
        /**
         * ReportReason
         * @enum {string}
         */
        ReportReason: "spam" | "harassment" | "scam" | "other";
        /**
         * Role
         * @enum {string}
         */
        Role: "owner" | "business";
        /** RoleChoice */
        RoleChoice: {
            role: components["schemas"]["Role"];
            /** Invitecode */
            inviteCode?: string | null;
        };
        /** RowError */
        RowError: {
            /**
             * Row
             * @description The row number that a spreadsheet shows.
             */
            row: number;
            /** Column */
            column: string | null;
            /** Value */
            value: string | null;
            code: components["schemas"]["RowErrorCode"];
        };
        /**
         * RowErrorCode
         * @enum {string}
         */
        RowErrorCode: "missing_name" | "text_too_long" | "invalid_date" | "ambiguous_date" | "invalid_price" | "ambiguous_price" | "invalid_currency" | "invalid_warranty_length" | "ambiguous_warranty_length" | "missing_warranty_start" | "warranty_ends_before_start" | "rounded_number" | "extra_cells" | "invalid_value";
        /**
         * ServerEvent
         * @description A frame that /ws sends to a client.
         */
        ServerEvent: components["schemas"]["MessageAckEvent"] | components["schemas"]["MessageErrorEvent"] | components["schemas"]["MessageNewEvent"] | components["schemas"]["ThreadReadEvent"] | components["schemas"]["ThreadUpdatedEvent"] | components["schemas"]["PongEvent"];
        /** SignInResponse */
        SignInResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["UserResponse"];
        };
        /** SocketTokenResponse */
        SocketTokenResponse: {
            /** Token */
            token: string;
        };
        /**
         * Thread
         * @description `itemId` and `itemSnapshot` are null once the owner's account is erased.
         */
        Thread: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Ownername */
            ownerName: string | null;
            /**
             * Businessid
             * Format: uuid
             */
            businessId: string;
            /** Businessname */
            businessName: string;
            /** Itemid */
            itemId: string | null;
            itemSnapshot: components["schemas"]["ItemSnapshot"] | null;
            /** Sharedphone */
            sharedPhone: string | null;
            /** Sharedemail */
            sharedEmail: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Lastmessageat
             * Format: date-time
             */
            lastMessageAt: string;
            lastMessage: components["schemas"]["Message"] | null;
            /** Unreadowner */
            unreadOwner: number;
            /** Unreadbusiness */
            unreadBusiness: number;
            /** Ownerreadsequence */
            ownerReadSequence: number;
            /** Businessreadsequence */
            businessReadSequence: number;
            /** Hasbusinessreply */
            hasBusinessReply: boolean;
            /** Isblockedbyowner */
            isBlockedByOwner: boolean;
            /** Isblockedbybusiness */
            isBlockedByBusiness: boolean;
            /** Isclosed */
            isClosed: boolean;
        };
        /** ThreadCreate */
        ThreadCreate: {
            /**
             * Businessid
             * Format: uuid
             */
            businessId: string;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            itemSnapshot: components["schemas"]["ItemSnapshot"];
            /**
             * Includeserial
             * @default false
             */
            includeSerial: boolean;
            /**
             * Sharephone
             * @default false
             */
            sharePhone: boolean;
            /**
             * Shareemail
             * @default false
             */
            shareEmail: boolean;
        };
        /** ThreadPage */
        ThreadPage: {
            /** Threads */
            threads: components["schemas"]["Thread"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ThreadReadEvent */
        ThreadReadEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "thread.read";
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /** Sequence */
            sequence: number;
            readerRole: components["schemas"]["Role"];
        };
        /** ThreadUpdate */
        ThreadUpdate: {
            /** Sharephone */
            sharePhone?: boolean | null;
            /** Shareemail */
            shareEmail?: boolean | null;
        };
        /** ThreadUpdatedEvent */
        ThreadUpdatedEvent: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "thread.updated";
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
        };
        /** UnreadCount */
        UnreadCount: {
            /** Unreadcount */
            unreadCount: number;
        };
        /** UserResponse */
        UserResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /** Phone */
            phone: string | null;
            role: components["schemas"]["Role"] | null;
            /** Businessid */
            businessId: string | null;
            /** Warrantyremindersenabled */
            warrantyRemindersEnabled: boolean;
            /** Messagenotificationsenabled */
            messageNotificationsEnabled: boolean;
            /** Emailnotificationsenabled */
            emailNotificationsEnabled: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deletionrequestedat */
            deletionRequestedAt: string | null;
            /** Supportemail */
            supportEmail: string;
        };
        /**
         * UserUpdate
         * @description An omitted field keeps its stored value.
         */
        UserUpdate: {
            /** Displayname */
            displayName?: string;
            /** Phone */
            phone?: string | null;
            /** Warrantyremindersenabled */
            warrantyRemindersEnabled?: boolean;
            /** Messagenotificationsenabled */
            messageNotificationsEnabled?: boolean;
            /** Emailnotificationsenabled */
            emailNotificationsEnabled?: boolean;
        };
        /** ValidationError */
        ValidationError: {
            /** Location */
            loc: (string | number)[];
            /** Message */
            msg: string;
            /** Error Type */
            type: string;
            /** Input */
            input?: unknown;
            /** Context */
            ctx?: Record<string, never>;
        };
        /**
         * WarrantyRecord
         * @description A null `endDate` is a lifetime warranty. `lengthMonths` is set if it was entered that way.
         */
        "WarrantyRecord-Input": {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /**
             * Provider
             * @default
             */
            provider: string;
            /**
             * Coverage
             * @default
             */
            coverage: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /** Enddate */
            endDate: string | null;
            /** Lengthmonths */
            lengthMonths?: number | null;
            /**
             * Reminder
             * @default false
             */
            reminder: boolean;
            /** Receiptphotoid */
            receiptPhotoId?: string | null;
        };
        /**
         * WarrantyRecord
         * @description A null `endDate` is a lifetime warranty. `lengthMonths` is set if it was entered that way.
         */
        "WarrantyRecord-Output": {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /**
             * Provider
             * @default
             */
            provider: string;
            /**
             * Coverage
             * @default
             */
            coverage: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /** Enddate */
            endDate: string | null;
            /** Lengthmonths */
            lengthMonths: number | null;
            /**
             * Reminder
             * @default false
             */
            reminder: boolean;
            /** Receiptphotoid */
            receiptPhotoId: string | null;
        };
        /**
         * WarrantyStatus
         * @enum {string}
         */
        WarrantyStatus: "active" | "expiring" | "expired" | "none";
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    checkHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createSocketToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SocketTokenResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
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
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestEmailChange: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyEmailChange: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    setRole: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoleChoice"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    searchNearbyBusinesses: {
        parameters: {
            query: {
                category: components["schemas"]["RepairCategory"];
                lat?: number | null;
                lng?: number | null;
                postcode?: string | null;
                /** @description In km, from 1 to 50. */
                radius?: number;
                includeChains?: boolean;
                /** @description If true, only businesses that accept messages. */
                acceptsMessages?: boolean;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BusinessPage"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    searchBusinessesByName: {
        parameters: {
            query: {
                name: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BusinessList"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getBusiness: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                business_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BusinessResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateBusiness: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                business_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BusinessUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BusinessResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoUploadForm"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoUpload"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pullChanges: {
        parameters: {
            query?: {
                cursor?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pushChanges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listThreads: {
        parameters: {
            query?: {
                cursor?: string | null;
                unreadOnly?: boolean;
                itemId?: string | null;
                businessId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadPage"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getUnreadCount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadCount"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listMessages: {
        parameters: {
            query?: {
                before?: number | null;
                after?: number | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    blockThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unblockThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reportThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPhoto: {
        parameters: {
            query?: {
                size?: components["schemas"]["PhotoSize"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    previewImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImportPreviewForm"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportInventory: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": unknown;
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": unknown;
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
