package programme

import "congressagenda/internal/spreadsheet/table"

// The column headers.
const (
	columnID              = "ID"
	columnName            = "Name"
	columnStartDate       = "Start date"
	columnEndDate         = "End date"
	columnTimeZone        = "Time zone"
	columnDate            = "Date"
	columnStart           = "Start"
	columnEnd             = "End"
	columnHall            = "Hall"
	columnRoom            = "Room"
	columnTitle           = "Title"
	columnType            = "Type"
	columnSpeakers        = "Speakers"
	columnDescription     = "Description"
	columnCredentials     = "Credentials"
	columnAffiliation     = "Affiliation"
	columnCountry         = "Country"
	columnScope           = "Scope"
	columnBiography       = "Biography"
	columnPhoto           = "Photo"
	columnKind            = "Kind"
	columnRegistrationURL = "Registration URL"
	columnLatitude        = "Latitude"
	columnLongitude       = "Longitude"
	columnMapsQuery       = "Maps query"
	columnDistance        = "Distance km"
	columnBookingURL      = "Booking URL"
	columnImage           = "Image"
	columnValue           = "Value"
	columnLabel           = "Label"
)

const pictureHint = "An https:// address. Leave it blank to keep the picture uploaded in the console."

var (
	descriptionColumn = table.Column{
		Name: columnDescription, Synonyms: []string{"Details", "About"}, IsRequired: true, Width: 60,
	}
	latitudeColumn = table.Column{
		Name: columnLatitude, Synonyms: []string{"Lat"}, IsRequired: true,
		Width: 12, Format: table.FormatNumber, Hint: "Decimal degrees, like 30.0074.",
	}
	longitudeColumn = table.Column{
		Name: columnLongitude, Synonyms: []string{"Lng", "Lon", "Long"}, IsRequired: true,
		Width: 12, Format: table.FormatNumber, Hint: "Decimal degrees, like 31.2483.",
	}
)

func newIDColumn(synonym string) table.Column {
	return table.Column{
		Name: columnID, Synonyms: []string{synonym}, Width: 16,
		Hint: "Leave it blank on a new or copied row. Do not change an existing ID.",
	}
}

func newNameColumn(synonyms ...string) table.Column {
	return table.Column{Name: columnName, Synonyms: synonyms, IsRequired: true, Width: 32}
}

var eventSchema = &table.Schema{Name: "Event", Columns: []table.Column{
	newNameColumn("Event name"),
	{
		Name: columnStartDate, Synonyms: []string{"Start", "First day"}, IsRequired: true,
		Width: 14, Format: table.FormatDate, Hint: "The first day, like 2026-12-04.",
	},
	{
		Name: columnEndDate, Synonyms: []string{"End", "Last day"}, IsRequired: true,
		Width: 14, Format: table.FormatDate, Hint: "The day after the start date.",
	},
	{Name: columnTimeZone, Width: 18, Hint: "Blank means " + defaultTimeZone + "."},
}}

var hallsSchema = &table.Schema{Name: "Halls", Synonyms: []string{"Hall"}, Columns: []table.Column{
	newIDColumn("Hall ID"),
	newNameColumn("Hall name", "Hall"),
}}

var sessionsSchema = &table.Schema{Name: "Sessions", Synonyms: []string{"Session"}, Columns: []table.Column{
	newIDColumn("Session ID"),
	{
		Name: columnDate, Synonyms: []string{"Day", "Session date", "Start date"}, IsRequired: true,
		Width: 12, Format: table.FormatDate, Hint: "A date, Day 1 or Day 2.",
	},
	{
		Name: columnStart, Synonyms: []string{"Start time", "Starts", "Starts at", "From"}, IsRequired: true,
		Width: 9, Format: table.FormatTime, Hint: "24-hour time, like 14:30.",
	},
	{
		Name: columnEnd, Synonyms: []string{"End time", "Ends", "Ends at", "To", "Finish"}, IsRequired: true,
		Width: 9, Format: table.FormatTime,
	},
	{
		Name: columnHall, Synonyms: []string{"Hall name", "Hall ID"}, IsRequired: true,
		Width: 18, Hint: "A hall's name, or All halls.",
	},
	{Name: columnRoom, Width: 12},
	{Name: columnTitle, Synonyms: []string{"Session title", "Talk title", "Topic", "Session name"}, IsRequired: true, Width: 48},
	{
		Name: columnType, Synonyms: []string{"Session type", "Format"},
		Width: 12, Choices: []string{"Lecture", "Panel", "Live demo", "Workshop", "Break"},
	},
	{
		Name:     columnSpeakers,
		Synonyms: []string{"Speaker names", "Speaker", "Speaker name", "Faculty", "Presenters", "Presenter", "Speaker IDs"},
		Width:    36, Hint: "Names from the Speakers sheet, with semicolons between them.",
	},
	{Name: columnDescription, Synonyms: []string{"Abstract", "Summary", "Details"}, Width: 60},
}}

var speakersSchema = &table.Schema{Name: "Speakers", Synonyms: []string{"Speaker"}, Columns: []table.Column{
	newIDColumn("Speaker ID"),
	newNameColumn("Full name", "Speaker name", "Speaker"),
	{Name: columnTitle, Synonyms: []string{"Job title", "Position"}, Width: 28},
	{Name: columnCredentials, Synonyms: []string{"Qualifications", "Degrees"}, Width: 16},
	{Name: columnAffiliation, Synonyms: []string{"Institution", "Organisation", "Organization"}, Width: 32},
	{Name: columnCountry, IsRequired: true, Width: 16},
	{Name: columnScope, Width: 15, Choices: []string{"National", "International"}, Hint: "Blank means National for Egypt."},
	{Name: columnBiography, Synonyms: []string{"Bio"}, Width: 60},
	{Name: columnPhoto, Synonyms: []string{"Photo URL", "Picture"}, Width: 30, Hint: pictureHint},
}}

var productsSchema = &table.Schema{Name: "Products", Synonyms: []string{"Product"}, Columns: []table.Column{
	{
		Name: columnKind, Synonyms: []string{"Type"}, IsRequired: true,
		Width: 18, Choices: []string{"Congress", "Cadaveric course", "Masterclass"},
	},
	{Name: columnTitle, Synonyms: []string{"Name"}, IsRequired: true, Width: 32},
	{
		Name: columnDate, Synonyms: []string{"Dates", "Date text"}, IsRequired: true,
		Width: 22, Hint: "Shown as typed, like 4–5 December 2026.",
	},
	descriptionColumn,
	{Name: columnRegistrationURL, Synonyms: []string{"Registration link", "URL", "Link"}, IsRequired: true, Width: 40},
}}

var venueSchema = &table.Schema{Name: "Venue", Columns: []table.Column{
	newNameColumn("Venue name"),
	descriptionColumn,
	latitudeColumn,
	longitudeColumn,
	{Name: columnMapsQuery, Width: 36, Hint: "What to search for in a maps app. Blank means the name."},
}}

var hotelsSchema = &table.Schema{Name: "Hotels", Synonyms: []string{"Hotel"}, Columns: []table.Column{
	newIDColumn("Hotel ID"),
	newNameColumn("Hotel name", "Hotel"),
	descriptionColumn,
	{Name: columnDistance, Synonyms: []string{"Distance"}, IsRequired: true, Width: 13, Format: table.FormatNumber},
	latitudeColumn,
	longitudeColumn,
	{Name: columnBookingURL, Synonyms: []string{"Booking link", "URL", "Link"}, Width: 40},
}}

var attractionsSchema = &table.Schema{Name: "Attractions", Synonyms: []string{"Attraction"}, Columns: []table.Column{
	newIDColumn("Attraction ID"),
	newNameColumn("Attraction name", "Attraction"),
	descriptionColumn,
	{Name: columnImage, Synonyms: []string{"Image URL", "Photo", "Picture"}, Width: 30, Hint: pictureHint},
}}

var contactsSchema = &table.Schema{Name: "Contacts", Synonyms: []string{"Contact", "Contact channels"}, Columns: []table.Column{
	{Name: columnKind, Synonyms: []string{"Type"}, IsRequired: true, Width: 14, Choices: []string{"WhatsApp", "Phone", "Email"}},
	{Name: columnValue, IsRequired: true, Width: 32, Hint: "An email address, or a number with its country code, like +20 100 555 0100."},
	{Name: columnLabel, IsRequired: true, Width: 32},
}}

var schemas = []*table.Schema{
	eventSchema, hallsSchema, sessionsSchema, speakersSchema, productsSchema,
	venueSchema, hotelsSchema, attractionsSchema, contactsSchema,
}

// ListSheetNames returns the names that a CSV file can stand for, in workbook order.
func ListSheetNames() []string {
	return table.ListSchemaNames(schemas)
}
