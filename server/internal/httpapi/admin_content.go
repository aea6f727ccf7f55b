package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/content"
)

// apiPublisher is the history's publishedBy for a request that was made with the admin key.
const apiPublisher = "API"

func (a *api) publishContent(c *fiber.Ctx) error {
	options, err := parsePublishOptions(c)
	if err != nil {
		return err
	}
	document, err := content.Decode(c.Body())
	if err != nil {
		return err
	}
	report, err := a.Content.Publish(c.UserContext(), document, options)
	if err != nil {
		return err
	}
	return c.JSON(report)
}

func (a *api) listContentVersions(c *fiber.Ctx) error {
	versions, err := a.Content.ListVersions(c.UserContext())
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"versions": versions})
}

func (a *api) restoreContentVersion(c *fiber.Ctx) error {
	version, err := parseNonNegativeInteger("version", c.Params("version"))
	if err != nil {
		return err
	}
	options, err := parsePublishOptions(c)
	if err != nil {
		return err
	}
	report, err := a.Content.Restore(c.UserContext(), version, options)
	if err != nil {
		return err
	}
	return c.JSON(report)
}

func parsePublishOptions(c *fiber.Ctx) (content.PublishOptions, error) {
	isDryRun, err := parseBooleanQuery(c, optionDryRun)
	if err != nil {
		return content.PublishOptions{}, err
	}
	options := content.PublishOptions{DryRun: isDryRun, PublishedBy: apiPublisher}
	if hasQuery(c, optionBaseVersion) {
		baseVersion, err := parseNonNegativeInteger(optionBaseVersion, c.Query(optionBaseVersion))
		if err != nil {
			return content.PublishOptions{}, err
		}
		options.BaseVersion = &baseVersion
	}
	return options, nil
}
