package api

import (
	"context"

	"rendeu/server/internal/oapi"
)

const invitePathPrefix = "/invite/"

// GetAppleAppSiteAssociation handles GET /.well-known/apple-app-site-association.
func (s *Server) GetAppleAppSiteAssociation(
	context.Context, oapi.GetAppleAppSiteAssociationRequestObject,
) (oapi.GetAppleAppSiteAssociationResponseObject, error) {
	return oapi.GetAppleAppSiteAssociation200JSONResponse{
		"applinks": map[string]any{
			"details": []map[string]any{{
				"appIDs":     []string{s.Config.Apple.TeamID + "." + s.Config.Apple.BundleID},
				"components": []map[string]string{{"/": invitePathPrefix + "*"}},
			}},
		},
	}, nil
}

// GetAndroidAssetLinks handles GET /.well-known/assetlinks.json.
func (s *Server) GetAndroidAssetLinks(
	context.Context, oapi.GetAndroidAssetLinksRequestObject,
) (oapi.GetAndroidAssetLinksResponseObject, error) {
	return oapi.GetAndroidAssetLinks200JSONResponse{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             s.Config.Android.Package,
			"sha256_cert_fingerprints": s.Config.Android.Fingerprints,
		},
	}}, nil
}
