package registration_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
)

// newList returns a list whose records have the IDs, ... and start in row 2.
func newList(allFields ...registration.Fields) registration.List {
	list := registration.List{Sheet: "Orders", HasProductsColumn: true}
	for index, fields := range allFields {
		list.Records = append(list.Records, registration.Record{
			Row: index + 2, RegistrationID: fmt.Sprintf("R-%d", index+1), Fields: fields,
		})
	}
	return list
}

func newFieldsWithBadgeCode(fullName, badgeCode string) registration.Fields {
	fields := registrationtest.NewFields(fullName, "clinic@example.com")
	fields.BadgeCode = badgeCode
	return fields
}

func importList(t *testing.T, service *registration.Service, list registration.List, options registration.ImportOptions) registration.ImportReport {
	t.Helper()
	report, err := service.Import(t.Context(), list, options)
	require.NoError(t, err)
	return report
}

func listRegistrations(t *testing.T, service *registration.Service) []registration.Registration {
	t.Helper()
	registrations, err := service.ListRegistrations(t.Context())
	require.NoError(t, err)
	return registrations
}

func listLocations(details []apperror.Detail) []string {
	var locations []string
	for _, detail := range details {
		locations = append(locations, fmt.Sprintf("%s %d %s", detail.Sheet, detail.Row, detail.Column))
	}
	return locations
}

func TestImportCountsAndListsChanges(t *testing.T) {
	service := newService(t)
	omar := registrationtest.NewFields("Omar Said", "omar@example.com")
	importList(t, service, newList(newNadiaFields(), omar), registration.ImportOptions{})

	omar.Status, omar.Category = registration.StatusCancelled, "Nurse"
	report := importList(t, service, newList(newNadiaFields(), omar, registrationtest.NewFields("Mona Ragab", "mona@example.com")),
		registration.ImportOptions{})

	assert.Equal(t, registration.ImportReport{
		AddedCount: 1, UpdatedCount: 1, UnchangedCount: 1,
		Changes: []registration.Change{{
			RegistrationID: "R-2", FullName: "Omar Said", Row: 3, Field: registration.FieldStatus,
			OldValue: "confirmed", NewValue: "cancelled",
		}},
		Warnings: []apperror.Detail{}, SkippedRows: []apperror.Detail{},
	}, report)
	assert.Equal(t, "Nurse", listRegistrations(t, service)[1].Category)
}

func TestImportDryRunStoresNothing(t *testing.T) {
	service := newService(t)

	report := importList(t, service, newList(newNadiaFields()), registration.ImportOptions{DryRun: true})

	assert.Equal(t, 1, report.AddedCount)
	assert.Empty(t, listRegistrations(t, service))
}

func TestImportAppliesDefaultsToNewRegistrationsOnly(t *testing.T) {
	service := newService(t)
	fields := newFieldsWithBadgeCode("Nadia Hassan", "KEPT")
	fields.Products = registration.Products{content.ProductKindMasterclass}
	existing := registrationtest.Put(t, service, "R-1", fields)
	minimal := registration.Fields{FullName: fields.FullName, Email: fields.Email, Status: fields.Status}
	list := newList(minimal, minimal)
	list.HasProductsColumn = false

	importList(t, service, list, registration.ImportOptions{})

	actual := listRegistrations(t, service)
	assert.Equal(t, existing, actual[0])
	assert.Equal(t, "Attendee", actual[1].Category)
	assert.Equal(t, registration.Products{content.ProductKindCongress}, actual[1].Products)
}

func newInvalidList() registration.List {
	noProducts := newNadiaFields()
	noProducts.Products = nil
	list := newList(newNadiaFields(), registrationtest.NewFields("Omar Said", "omar@"), noProducts, newNadiaFields())
	list.Records[3].RegistrationID = "R-1"
	list.ColumnNames = map[registration.Field]string{registration.FieldEmail: "E-mail"}
	list.RowErrors = []apperror.Detail{{Sheet: "Orders", Row: 6, Column: "Status", Message: "Unknown status."}}
	return list
}

var invalidListLocations = []string{"Orders 3 E-mail", "Orders 4 Products", "Orders 5 Registration ID", "Orders 6 Status"}

func TestImportRefusesListWithInvalidRows(t *testing.T) {
	service := newService(t)

	_, err := service.Import(t.Context(), newInvalidList(), registration.ImportOptions{})

	require.ErrorIs(t, err, registration.ErrInvalidList)
	assert.Equal(t, invalidListLocations, listLocations(getDetails(t, err)))
	assert.Empty(t, listRegistrations(t, service))
}

func TestImportSkipsInvalidRowsOnRequest(t *testing.T) {
	service := newService(t)

	report := importList(t, service, newInvalidList(), registration.ImportOptions{SkipInvalidRows: true})

	assert.Equal(t, invalidListLocations, listLocations(report.SkippedRows))
	assert.Equal(t, []string{"R-1"}, listIDs(listRegistrations(t, service)))
}

func TestImportWarnsAboutPeopleWhoCannotSignIn(t *testing.T) {
	list := newList(newNadiaFields(), newNadiaFields(), registrationtest.NewFields("Omar Said", "nadia@example.com"),
		registrationtest.NewFields("Mona Ragab", ""))

	report := importList(t, newService(t), list, registration.ImportOptions{})

	assert.Equal(t, 4, report.AddedCount)
	assert.Equal(t, []string{"Orders 4 Email", "Orders 5 Email"}, listLocations(report.Warnings))
}

func TestStaleImportKeepsCorrectionWithWarning(t *testing.T) {
	service := newService(t)
	stale := newNadiaFields()
	stale.Status = registration.StatusPendingPayment
	importList(t, service, newList(stale), registration.ImportOptions{})
	_, err := service.Correct(t.Context(), "R-1", stale, newNadiaFields())
	require.NoError(t, err)

	report := importList(t, service, newList(stale), registration.ImportOptions{})

	assert.Equal(t, registration.StatusConfirmed, listRegistrations(t, service)[0].Status)
	assert.Equal(t, []string{"Orders 2 Status"}, listLocations(report.Warnings))
}

func TestImportMayExchangeBadgeCodes(t *testing.T) {
	service := newService(t)
	importList(t, service, newList(newFieldsWithBadgeCode("Nadia", "A"), newFieldsWithBadgeCode("Omar", "B")), registration.ImportOptions{})

	report := importList(t, service, newList(newFieldsWithBadgeCode("Nadia", "B"), newFieldsWithBadgeCode("Omar", "A")),
		registration.ImportOptions{})

	assert.Equal(t, 2, report.UpdatedCount)
}

func TestSkippedRowKeepsItsBadgeCodeAgainstOtherRows(t *testing.T) {
	service := newService(t)
	mona := newFieldsWithBadgeCode("Mona", "C")
	importList(t, service, newList(newFieldsWithBadgeCode("Nadia", "A"), newFieldsWithBadgeCode("Omar", "B"), mona),
		registration.ImportOptions{})
	expected := listRegistrations(t, service)

	report := importList(t, service, newList(newFieldsWithBadgeCode("Nadia", "B"), newFieldsWithBadgeCode("Omar", "C"), mona),
		registration.ImportOptions{SkipInvalidRows: true})

	assert.Equal(t, []string{"Orders 2 Badge code", "Orders 3 Badge code"}, listLocations(report.SkippedRows))
	assert.Equal(t, expected, listRegistrations(t, service))
}

func TestImportKeepsRowOrderAcrossBatches(t *testing.T) {
	const recordCount = 8000
	service := newService(t)
	allFields := make([]registration.Fields, recordCount)
	expectedIDs := make([]string, recordCount)
	for index := range allFields {
		allFields[index] = registrationtest.NewFields("Omar Said", fmt.Sprintf("omar%d@example.com", index))
		expectedIDs[index] = fmt.Sprintf("R-%d", index+1)
	}

	importList(t, service, newList(allFields...), registration.ImportOptions{})

	assert.Equal(t, expectedIDs, listIDs(listRegistrations(t, service)))
}

func TestStaleImportKeepsPaymentAndEmailOfRegistrationAddedInConsole(t *testing.T) {
	service := newService(t)
	added, err := service.Add(t.Context(), "R-1", newNadiaFields())
	require.NoError(t, err)
	stale := newNadiaFields()
	stale.Status, stale.Email = registration.StatusPendingPayment, ""

	for range 2 {
		importList(t, service, newList(stale), registration.ImportOptions{})

		assert.Equal(t, []registration.Registration{added}, listRegistrations(t, service))
	}
}

func TestNewSourceStatusAppliesToRegistrationAddedInConsole(t *testing.T) {
	service := newService(t)
	_, err := service.Add(t.Context(), "R-1", newNadiaFields())
	require.NoError(t, err)

	for _, status := range []registration.Status{registration.StatusPendingPayment, registration.StatusCancelled} {
		source := newNadiaFields()
		source.Status = status
		importList(t, service, newList(source), registration.ImportOptions{})
	}

	assert.Equal(t, registration.StatusCancelled, listRegistrations(t, service)[0].Status)
}

func TestRepeatedRowWithUnknownProductHasOnlyThatError(t *testing.T) {
	list := newList(newNadiaFields(), newNadiaFields())
	list.Records[1].RegistrationID, list.Records[1].Products = "R-1", registration.Products{"Gala dinner"}

	_, err := newService(t).Import(t.Context(), list, registration.ImportOptions{})

	assert.Equal(t, []string{"Orders 3 Products"}, listLocations(getDetails(t, err)))
}
